import { StyleSheet, Text } from "react-native";
import Badge from "../../Components/Badge";
import PinnedBar from "../../Components/PinnedBar";
import ProgressBar from "../../Components/ProgressBar";
import Row from "../../Components/Row";
import { MAX_BAR_FONT_SCALE, palette, textStyles } from "../../Config/theme";
import { formatScore, getScoreTone } from "../../Domain/scoreDisplay";

/** Shows `scores`, from `calculateScores`. It is neutral until an answer counts. */
const ScoreBar = ({ scores, caption, children }) => {
    const { scorePct, hasApplicableAnswers, majorFails, minorFails } = scores;
    return (
        <PinnedBar label="Score">
            <Row justifyContent="space-between">
                <Text
                    aria-live="polite"
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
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
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    />
                    <Badge
                        label={`${minorFails} minor`}
                        tone={minorFails > 0 ? "warning" : "neutral"}
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    />
                </Row>
            </Row>
            <ProgressBar
                fraction={hasApplicableAnswers ? scorePct / 100 : 0}
                tone={getScoreTone(scorePct)}
            />
            <Text
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={textStyles.caption}
            >
                {caption}
            </Text>
            {children}
        </PinnedBar>
    );
};

const styles = StyleSheet.create({
    neutral: { color: palette.secondaryText },
});

export default ScoreBar;
