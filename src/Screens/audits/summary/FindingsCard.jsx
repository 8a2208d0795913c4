import FindingTicketButton from "../../tickets/FindingTicketButton";
import { Fragment } from "react";
import { StyleSheet } from "react-native";
import Card from "../../../Components/Card";
import ListRow from "../../../Components/ListRow";
import RowGroup from "../../../Components/RowGroup";
import { space } from "../../../Config/theme";
import { SEVERITY_BADGES } from "../../../Domain/audits/display";
import { joinDetails } from "../../../Domain/text";
import RepeatFindingNotice from "../RepeatFindingNotice";
import AnswerEvidence from "./AnswerEvidence";

/** The "No" answers of one `severity`. */
const FindingsCard = ({ audit, severity, items, previousAudit }) => {
    const findings = items.filter(
        ({ question, answer }) =>
            answer.value === "no" && question.severity === severity,
    );
    return (
        findings.length > 0 && (
            <Card title={`${SEVERITY_BADGES[severity].label} findings`}>
                <RowGroup>
                    {findings.map(({ id, question, answer }) => (
                        <Fragment key={id}>
                            <ListRow
                                title={question.text}
                                subtitle={joinDetails(
                                    question.categoryName,
                                    `Question ${question.number}`,
                                )}
                            />
                            <AnswerEvidence answer={answer} />
                            <RepeatFindingNotice
                                answer={answer}
                                previousAudit={previousAudit}
                            />
                            <FindingTicketButton
                                style={styles.ticketButton}
                                auditId={audit.id}
                                storeId={audit.storeId}
                                question={question}
                                answer={answer}
                            />
                        </Fragment>
                    ))}
                </RowGroup>
            </Card>
        )
    );
};

const styles = StyleSheet.create({
    ticketButton: { marginVertical: -space.md },
});

export default FindingsCard;
