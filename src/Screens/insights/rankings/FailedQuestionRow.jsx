import { Text } from "react-native";
import ListRow from "../../../Components/ListRow";
import { textStyles } from "../../../Config/theme";
import { SEVERITY_BADGES } from "../../../Domain/audits/display";
import { formatScore } from "../../../Domain/scoreDisplay";
import { formatCount, formatNumber, joinDetails } from "../../../Domain/text";
import { useDrillDown } from "../useDrillDown";

const FailedQuestionRow = ({ item: question, scope }) => {
    const { linkToAudits } = useDrillDown(scope);

    return (
        <ListRow
            title={question.text}
            titleLineCount={3}
            subtitle={joinDetails(
                SEVERITY_BADGES[question.severity].label,
                `${formatNumber(question.failCount)} of ${formatCount(question.auditCount, "audit")}`,
                question.templateName,
            )}
            trailing={
                <Text style={textStyles.button}>
                    {formatScore(question.failPct)}
                </Text>
            }
            onPress={linkToAudits(
                question.text,
                { failedQuestionId: question.id },
                "Audits that failed this question",
            )}
        />
    );
};

export default FailedQuestionRow;
