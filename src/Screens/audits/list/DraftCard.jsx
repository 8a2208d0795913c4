import { useNavigation } from "@react-navigation/native";
import { Text } from "react-native";
import Badge from "../../../Components/Badge";
import Card from "../../../Components/Card";
import IconTile from "../../../Components/IconTile";
import ListRow from "../../../Components/ListRow";
import Row from "../../../Components/Row";
import { textStyles } from "../../../Config/theme";
import { AUDIT_STATUS_BADGES } from "../../../Domain/audits/display";
import { formatRelativeDate } from "../../../Domain/dates";
import { joinDetails } from "../../../Domain/text";

const DraftCard = ({ entry }) => {
    const navigation = useNavigation();
    return (
        <Card
            onPress={() =>
                navigation.navigate("AuditRun", { auditId: entry.auditId })
            }
        >
            <ListRow
                leading={
                    <IconTile
                        icon="clipboard-edit-outline"
                        tone="indigo"
                        size={60}
                        isRound
                    />
                }
                title={entry.store?.name}
                subtitle={joinDetails(
                    formatRelativeDate(entry.time),
                    entry.templateName,
                )}
            />
            <Row justifyContent="space-between">
                <Badge {...AUDIT_STATUS_BADGES.draft} />
                <Text style={textStyles.caption}>{entry.progress}</Text>
            </Row>
        </Card>
    );
};

export default DraftCard;
