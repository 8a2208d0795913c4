import { StyleSheet, Text, View } from "react-native";
import Badge from "../../Components/Badge";
import Row from "../../Components/Row";
import { textStyles } from "../../Config/theme";
import { formatShortDate } from "../../Domain/dates";
import { describeScoreChange } from "../../Domain/insights/figures";
import { formatScore } from "../../Domain/scoreDisplay";

/** A large score, beside the change from the first to the last of `scores`. */
const ScoreHeadline = ({ label, scorePct, scores }) => (
    <Row justifyContent="space-between">
        <View>
            <Text style={textStyles.caption}>{label}</Text>
            <Text style={textStyles.display}>{formatScore(scorePct)}</Text>
        </View>
        {scores.length > 1 && (
            <View style={styles.change}>
                <Badge
                    {...describeScoreChange(scores[0].pct, scores.at(-1).pct)}
                />
                <Text style={textStyles.caption}>
                    since {formatShortDate(scores[0].date)}
                </Text>
            </View>
        )}
    </Row>
);

const styles = StyleSheet.create({
    change: { alignItems: "center", gap: 2 },
});

export default ScoreHeadline;
