import FindingTicketButton from "../../tickets/FindingTicketButton";
import { memo } from "react";
import { useStore } from "zustand";
import { validateAnswer } from "../../../Domain/audits/pages";
import QuestionCard from "../QuestionCard";

/** Subscribes to its own answer, so that a change renders no other card. */
const DraftQuestionCard = ({
    editor,
    question,
    previousAudit,
    photoErrors,
    showsErrors,
    onCommentFocus,
}) => {
    const answer = useStore(editor, state =>
        state.draft.answers.find(
            ({ questionId }) => questionId === question.id,
        ),
    );
    const { draft, updateAnswer, beginPhotoImport } = editor.getState();
    return (
        <QuestionCard
            question={question}
            answer={answer}
            onChange={updateAnswer}
            error={showsErrors && validateAnswer(question, answer, photoErrors)}
            previousAudit={previousAudit}
            photoOwner={{ collection: "audits", id: draft.id }}
            onPhotoImportStart={beginPhotoImport}
            onCommentFocus={onCommentFocus}
            actions={
                answer.value === "no" && (
                    <FindingTicketButton
                        auditId={draft.id}
                        storeId={draft.storeId}
                        question={question}
                        answer={answer}
                    />
                )
            }
        />
    );
};

export default memo(DraftQuestionCard);
