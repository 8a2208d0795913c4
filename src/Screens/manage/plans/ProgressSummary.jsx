import { StyleSheet, Text, View } from "react-native";
import Button from "../../../Components/Button";
import ProgressRing from "../../../Components/ProgressRing";
import { space, textStyles } from "../../../Config/theme";
import { formatCount, formatNumber } from "../../../Domain/text";

/** A ring of the audited share of `progress`. `action` is the `{ label, onPress }` of a link. */
const ProgressSummary = ({ title, progress, action }) => {
    const { auditedCount, visitCount } = progress;
    const fraction = visitCount > 0 ? auditedCount / visitCount : 0;
    return (
        <View style={styles.summary}>
            <ProgressRing
                fraction={fraction}
                label={
                    visitCount > 0
                        ? `${Math.floor((100 * auditedCount) / visitCount)}%`
                        : "–"
                }
                tone={fraction === 1 ? "success" : "info"}
            />
            <View style={styles.texts}>
                <Text role="heading" aria-level={2} style={textStyles.heading}>
                    {title}
                </Text>
                <Text style={textStyles.caption}>
                    {visitCount > 0
                        ? `${formatNumber(auditedCount)} of ${formatCount(visitCount, "visit")} audited`
                        : "No visits planned today"}
                </Text>
            </View>
            {action && <Button variant="text" {...action} />}
        </View>
    );
};

const styles = StyleSheet.create({
    summary: { flexDirection: "row", alignItems: "center", gap: space.md },
    texts: { flex: 1 },
});

export default ProgressSummary;
