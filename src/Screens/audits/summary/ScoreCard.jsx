import { StyleSheet, Text, View } from "react-native";
import Card from "../../../Components/Card";
import Row from "../../../Components/Row";
import { useIsLargeText } from "../../../Components/useIsLargeText";
import { space, textStyles } from "../../../Config/theme";
import { formatFailCounts } from "../../../Domain/audits/display";
import { formatScoreChange } from "../../../Domain/audits/previousAudit";
import AuditStatusBadge from "../AuditStatusBadge";
import ScoreRing from "../ScoreRing";

const ScoreCard = ({ audit, previousAudit }) => {
    const isLargeText = useIsLargeText();
    const caption = audit.hasApplicableAnswers
        ? formatScoreChange(audit, previousAudit)
        : "Every answer is N/A";
    return (
        <Card style={!isLargeText && styles.row}>
            <ScoreRing audit={audit} size={102} fontSize={20} />
            <View style={[styles.texts, !isLargeText && styles.fill]}>
                <Row>
                    <AuditStatusBadge audit={audit} />
                </Row>
                <Text style={textStyles.rowTitle}>
                    {formatFailCounts(audit)}
                </Text>
                {Boolean(caption) && (
                    <Text style={textStyles.caption}>{caption}</Text>
                )}
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.lg },
    texts: { gap: space.sm },
    fill: { flex: 1 },
});

export default ScoreCard;
