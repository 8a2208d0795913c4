import { useNavigation } from "@react-navigation/native";
import { Text } from "react-native";
import Card from "../../Components/Card";
import Notice from "../../Components/Notice";
import RecordList from "../../Components/RecordList";
import Screen from "../../Components/Screen";
import ScreenFooter from "../../Components/ScreenFooter";
import SectionTitle from "../../Components/SectionTitle";
import { textStyles } from "../../Config/theme";
import { isRejectedAnswer } from "../../Domain/audits/draft";
import { listAnsweredQuestions } from "../../Domain/audits/questions";
import { isAwaitingReview } from "../../Domain/review/rules";
import { useAudit } from "../../Queries/audits";
import { useDismissReview } from "../../Queries/reviews";
import { useStoreRecord } from "../../Queries/stores";
import { useTemplateRecord } from "../../Queries/templates";
import { useUserRecord } from "../../Queries/users";

// Offline, `audit` is undefined once a pull has removed it from the queue.
const describeCause = (draft, audit, reviewer) => {
    if (audit?.archivedAt) {
        return "A manager archived this audit.";
    }
    if (audit?.submissionNumber > draft.submissionNumber) {
        return "Another review of this audit finished first, and the auditor has resubmitted it.";
    }
    return reviewer && !isAwaitingReview(audit)
        ? `${reviewer.name} finished first and ${audit.status} this audit.`
        : "Someone else finished reviewing this audit, or archived it.";
};

const renderReason = ({ question, answer }) => (
    <Card>
        <Text
            style={textStyles.rowTitle}
        >{`${question.number}. ${question.text}`}</Text>
        <Text selectable style={textStyles.secondary}>
            {answer.qcReason}
        </Text>
    </Card>
);

/** Shows the reasons of a `draft` that can no longer be finished, until the user dismisses it. */
const SupersededReview = ({ draft }) => {
    const navigation = useNavigation();
    const dismissReview = useDismissReview();
    const { data: audit } = useAudit(draft.auditId);
    const { data: reviewer } = useUserRecord(audit?.reviewerId);
    const { data: store } = useStoreRecord(draft.storeId);
    const { data: template } = useTemplateRecord(draft.templateId);
    const rejections = template
        ? listAnsweredQuestions(template, draft.decisions).filter(
              ({ answer }) => isRejectedAnswer(answer),
          )
        : [];
    const hasReasons = rejections.length > 0;

    const dismissDraft = async () => {
        await dismissReview(draft);
        navigation.goBack();
    };

    return (
        <Screen
            title="QC review"
            subtitle={store?.name}
            footer={
                <ScreenFooter
                    hint={
                        hasReasons &&
                        "Dismissing deletes your reasons from this phone."
                    }
                    primary={{ label: "Dismiss", onPress: dismissDraft }}
                />
            }
        >
            <RecordList
                items={rejections}
                renderItem={renderReason}
                header={
                    <>
                        <Notice
                            tone="warning"
                            title="Your decisions weren't applied"
                            message={describeCause(draft, audit, reviewer)}
                        />
                        {hasReasons && (
                            <SectionTitle>Your reasons</SectionTitle>
                        )}
                    </>
                }
            />
        </Screen>
    );
};

export default SupersededReview;
