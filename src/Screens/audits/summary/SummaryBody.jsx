import { useMemo } from "react";
import Card from "../../../Components/Card";
import RecordList from "../../../Components/RecordList";
import SectionTitle from "../../../Components/SectionTitle";
import { needsFix } from "../../../Domain/audits/draft";
import { SEVERITY_BADGES } from "../../../Domain/audits/display";
import { listAnsweredQuestions } from "../../../Domain/audits/questions";
import { usePreviousAudit } from "../../../Queries/audits";
import { useRequestSync } from "../../../Queries/sync";
import AnswerEvidence from "./AnswerEvidence";
import AnswerLine from "./AnswerLine";
import AuditDetailsCard from "./AuditDetailsCard";
import AuditNotices from "./AuditNotices";
import CategoryScoresCard from "./CategoryScoresCard";
import FindingsCard from "./FindingsCard";
import RejectedAnswersCard from "./RejectedAnswersCard";
import ScoreCard from "./ScoreCard";

const SummaryBody = ({ audit, store, template }) => {
    const requestSync = useRequestSync();
    const previousAudit = usePreviousAudit(audit);
    const items = useMemo(
        () => listAnsweredQuestions(template, audit.answers),
        [template, audit.answers],
    );

    const header = (
        <>
            <ScoreCard audit={audit} previousAudit={previousAudit} />
            <AuditNotices audit={audit} />
            {needsFix(audit) && <RejectedAnswersCard items={items} />}
            <CategoryScoresCard audit={audit} template={template} />
            {Object.keys(SEVERITY_BADGES).map(severity => (
                <FindingsCard
                    key={severity}
                    audit={audit}
                    severity={severity}
                    items={items}
                    previousAudit={previousAudit}
                />
            ))}
            <AuditDetailsCard audit={audit} store={store} template={template} />
        </>
    );

    const renderAnswer = ({ question, answer }, index) => (
        <>
            {question.categoryId !== items[index - 1]?.question.categoryId && (
                <SectionTitle>{`All answers: ${question.categoryName}`}</SectionTitle>
            )}
            <Card>
                <AnswerLine
                    text={`${question.number}. ${question.text}`}
                    answer={answer}
                />
                <AnswerEvidence answer={answer} />
            </Card>
        </>
    );

    return (
        <RecordList
            // A resubmission returns the list to its top, where the new status is.
            key={audit.submissionNumber}
            items={items}
            header={header}
            renderItem={renderAnswer}
            onRefresh={requestSync}
        />
    );
};

export default SummaryBody;
