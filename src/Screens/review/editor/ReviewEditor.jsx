import { useMemo, useState } from "react";
import ChipGroup from "../../../Components/ChipGroup";
import Notice from "../../../Components/Notice";
import RecordList from "../../../Components/RecordList";
import Screen from "../../../Components/Screen";
import EmptyState from "../../../Components/states/EmptyState";
import { listAnsweredQuestions } from "../../../Domain/audits/questions";
import {
    createAnswerFilter,
    listFilterOptions,
} from "../../../Domain/review/answerFilters";
import { joinDetails } from "../../../Domain/text";
import { usePreviousAudit } from "../../../Queries/audits";
import CheckInEvidenceCard from "./CheckInEvidenceCard";
import ReviewAnswerCard from "./ReviewAnswerCard";
import ReviewFooter from "./ReviewFooter";
import ReviewProgressBar from "./ReviewProgressBar";

/** The frame of an open review. It does not subscribe to the decisions. */
const ReviewEditor = ({ editor, entry, onRequestReason }) => {
    const { audit, store, template, auditor, otherReviewer, flags } = entry;
    const previousAudit = usePreviousAudit(audit);
    const items = useMemo(
        () =>
            listAnsweredQuestions(template, audit.answers).map(item => ({
                ...item,
                flags: flags.filter(flag => flag.questionId === item.id),
            })),
        [template, audit.answers, flags],
    );
    // A resubmission opens on the answers that the earlier review did not approve.
    const [filter, setFilter] = useState(() =>
        createAnswerFilter(
            audit.submissionNumber > 1 ? "undecided" : "all",
            audit.answers,
        ),
    );
    const selectFilter = name =>
        setFilter(createAnswerFilter(name, editor.getState().draft.decisions));

    const header = (
        <>
            {otherReviewer && (
                <Notice
                    tone="indigo"
                    icon="eye-outline"
                    message={`${otherReviewer.name} has started reviewing this audit. The first review to finish counts.`}
                />
            )}
            <CheckInEvidenceCard
                audit={audit}
                flags={flags.filter(flag => !flag.questionId)}
            />
            <ChipGroup
                label="Answers to show"
                options={listFilterOptions(items)}
                value={filter.name}
                onChange={selectFilter}
            />
        </>
    );

    return (
        <Screen
            title="QC review"
            subtitle={joinDetails(store?.name, auditor?.name)}
            footer={<ReviewFooter editor={editor} />}
        >
            <ReviewProgressBar editor={editor} />
            <RecordList
                items={items.filter(filter.isMatch)}
                header={header}
                renderItem={item => (
                    <ReviewAnswerCard
                        editor={editor}
                        item={item}
                        previousAudit={previousAudit}
                        onRequestReason={onRequestReason}
                    />
                )}
                emptyState={
                    <EmptyState
                        icon="check-all"
                        tone="success"
                        title={`No ${filter.name} answers`}
                        action={{
                            label: "Show all answers",
                            onPress: () => selectFilter("all"),
                        }}
                    />
                }
            />
        </Screen>
    );
};

export default ReviewEditor;
