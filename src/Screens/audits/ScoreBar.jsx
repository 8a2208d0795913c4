import { StyleSheet, Text, View } from "react-native";
import Badge from "../../Components/Badge";
import ProgressBar from "../../Components/ProgressBar";
import Row from "../../Components/Row";
import { elevations, palette, space, textStyles } from "../../Config/theme";
import { formatScore, getScoreTone } from "../../Domain/scoreDisplay";

/** Shows `scores`, from `calculateScores`. It is neutral until an answer counts. */
const ScoreBar = ({ scores, caption, children }) => {
    const { scorePct, hasApplicableAnswers, majorFails, minorFails } = scores;
    return (
        <View role="group" aria-label="Score" style={styles.bar}>
            <Row justifyContent="space-between">
                <Text
                    aria-live="polite"
                    maxFontSizeMultiplier={1.3}
                    style={[
                        textStyles.display,
                        !hasApplicableAnswers && styles.neutral,
                    ]}
                >
                    {formatScore(scorePct)}
                </Text>
                <Row>
                    <Badge
                        label={`${majorFails} major`}
                        tone={majorFails > 0 ? "error" : "neutral"}
                    />
                    <Badge
                        label={`${minorFails} minor`}
                        tone={minorFails > 0 ? "warning" : "neutral"}
                    />
                </Row>
            </Row>
            <ProgressBar
                fraction={hasApplicableAnswers ? scorePct / 100 : 0}
                tone={getScoreTone(scorePct)}
            />
            <Text maxFontSizeMultiplier={1.3} style={textStyles.caption}>
                {caption}
            </Text>
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    bar: {
        ...elevations.card,
        zIndex: 1,
        gap: 7,
        paddingHorizontal: space.lg,
        paddingVertical: 11,
        backgroundColor: palette.surface,
    },
    neutral: { color: palette.secondaryText },
});

export default ScoreBar;
