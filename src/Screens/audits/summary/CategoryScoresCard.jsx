import { StyleSheet, Text, View } from "react-native";
import Card from "../../../Components/Card";
import ProgressBar from "../../../Components/ProgressBar";
import { space, textStyles } from "../../../Config/theme";
import { formatScore, getScoreTone } from "../../../Domain/scoreDisplay";

const CategoryScoresCard = ({ audit, template }) => (
    <Card title="By category">
        {audit.categoryScores.map(
            ({ categoryId, pct, hasApplicableAnswers }) => (
                <View key={categoryId} accessible style={styles.category}>
                    <View style={styles.labels}>
                        <Text style={styles.name}>
                            {
                                template.categories.find(
                                    ({ id }) => id === categoryId,
                                ).name
                            }
                        </Text>
                        <Text style={textStyles.button}>
                            {hasApplicableAnswers ? formatScore(pct) : "N/A"}
                        </Text>
                    </View>
                    <ProgressBar
                        fraction={hasApplicableAnswers ? pct / 100 : 0}
                        tone={getScoreTone(pct)}
                    />
                </View>
            ),
        )}
    </Card>
);

const styles = StyleSheet.create({
    category: { gap: space.xs },
    labels: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        columnGap: space.md,
    },
    name: { ...textStyles.body, maxWidth: "100%" },
});

export default CategoryScoresCard;
