import { Text } from "react-native";
import MetricTile from "../../../../Components/MetricTile";
import Row from "../../../../Components/Row";
import { textStyles } from "../../../../Config/theme";
import { formatCount } from "../../../../Domain/text";

const ImportCounts = ({
    summary: { newCount, updatedCount, unchangedCount, rejections },
}) => (
    <>
        <Row>
            <MetricTile tone="success" label="New" value={newCount} />
            <MetricTile tone="info" label="Updated" value={updatedCount} />
            <MetricTile
                tone={rejections.length > 0 ? "error" : "neutral"}
                label="Rejected"
                value={rejections.length}
            />
        </Row>
        {unchangedCount > 0 && (
            <Text style={textStyles.secondary}>
                {formatCount(unchangedCount, "store is", "stores are")} already
                up to date.
            </Text>
        )}
    </>
);

export default ImportCounts;
