import { useMemo, useState } from "react";
import IconButton from "../../../Components/IconButton";
import SelectSheet from "../../../Components/overlays/SelectSheet";
import { useSnackbar } from "../../../Components/overlays/SnackbarProvider";
import RecordList from "../../../Components/RecordList";
import Screen from "../../../Components/Screen";
import EmptyState from "../../../Components/states/EmptyState";
import { createEmptyAnswer } from "../../../Domain/audits/draft";
import { listQuestions } from "../../../Domain/audits/questions";
import { calculateScores } from "../../../Domain/audits/scoring";
import { formatCount, joinDetails } from "../../../Domain/text";
import QuestionCard from "../../audits/QuestionCard";
import RunFooter from "../../audits/run/RunFooter";
import ScoreBar from "../../audits/ScoreBar";
import { createCategoryOption } from "./categoryOption";

/** Runs the `categories` of its route as an audit whose answers are not stored. */
const TemplatePreviewScreen = ({ navigation, route }) => {
    const { name, categories } = route.params;
    const showSnackbar = useSnackbar();
    const [pageIndex, setPageIndex] = useState(0);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const [answersByQuestionId, setAnswersByQuestionId] = useState({});
    const questions = useMemo(
        () => listQuestions({ categories }),
        [categories],
    );
    const category = categories[pageIndex];

    const updateAnswer = (questionId, getValues) =>
        setAnswersByQuestionId(answers => {
            const answer = answers[questionId] ?? createEmptyAnswer(questionId);
            return {
                ...answers,
                [questionId]: { ...answer, ...getValues(answer) },
            };
        });

    const renderQuestion = question => (
        <QuestionCard
            key={question.id}
            question={question}
            answer={answersByQuestionId[question.id]}
            onChange={updateAnswer}
            onAddPhoto={() =>
                showSnackbar(
                    `Auditors can add up to ${formatCount(question.maxPhotos, "photo")} here.`,
                )
            }
        />
    );

    return (
        <Screen
            title={category?.name ?? "Preview"}
            subtitle={joinDetails(
                category && `Page ${pageIndex + 1} of ${categories.length}`,
                name,
            )}
            actions={
                categories.length > 1 && (
                    <IconButton
                        icon="format-list-checks"
                        label="All pages"
                        onPress={() => setIsSheetOpen(true)}
                    />
                )
            }
            footer={
                <RunFooter
                    pages={categories}
                    pageIndex={pageIndex}
                    submitLabel="Close preview"
                    onOpenPage={setPageIndex}
                    onSubmit={() => navigation.goBack()}
                />
            }
        >
            <ScoreBar
                scores={calculateScores(
                    categories,
                    Object.values(answersByQuestionId),
                )}
                caption="Preview · Answers aren't saved"
            />
            <RecordList
                key={pageIndex}
                items={questions.filter(
                    ({ categoryId }) => categoryId === category.id,
                )}
                renderItem={renderQuestion}
                emptyState={
                    <EmptyState
                        icon="playlist-plus"
                        title="No questions here yet"
                        message="Add some in the editor before you publish."
                    />
                }
            />
            {isSheetOpen && (
                <SelectSheet
                    title="All pages"
                    options={categories.map(createCategoryOption)}
                    value={category.id}
                    onSelect={categoryId =>
                        setPageIndex(
                            categories.findIndex(({ id }) => id === categoryId),
                        )
                    }
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </Screen>
    );
};

export default TemplatePreviewScreen;
