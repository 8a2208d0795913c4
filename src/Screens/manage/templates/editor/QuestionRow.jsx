import { StyleSheet, Text, View } from "react-native";
import Badge from "../../../../Components/Badge";
import Card from "../../../../Components/Card";
import ListRow from "../../../../Components/ListRow";
import Notice from "../../../../Components/Notice";
import Row from "../../../../Components/Row";
import { space, textStyles } from "../../../../Config/theme";
import { SEVERITY_BADGES } from "../../../../Domain/audits/display";
import { formatQuestionSettings } from "../../../../Domain/templates/display";
import RowControls from "./RowControls";

const QuestionRow = ({ row, error, onMove, onOpenSheet }) => (
    <Card
        role="group"
        aria-label={row.label}
        hasError={Boolean(error)}
        style={styles.card}
    >
        <View style={styles.header}>
            <Row style={styles.labels}>
                <Text style={textStyles.caption}>{row.label}</Text>
                <Badge {...SEVERITY_BADGES[row.question.severity]} />
            </Row>
            <RowControls row={row} onMove={onMove} onOpenSheet={onOpenSheet} />
        </View>
        <ListRow
            title={row.question.text}
            subtitle={formatQuestionSettings(row.question)}
            trailing={null}
            onPress={() => onOpenSheet("editQuestion", row)}
        />
        {Boolean(error) && <Notice tone="error" message={error} />}
    </Card>
);

const styles = StyleSheet.create({
    card: { gap: space.xs, paddingTop: 0, paddingBottom: space.md },
    header: {
        flexDirection: "row",
        alignItems: "center",
        marginRight: -space.lg,
        marginBottom: -space.xs,
    },
    labels: { flex: 1, rowGap: 0, paddingVertical: space.xs },
});

export default QuestionRow;
