import { useNavigation } from "@react-navigation/native";
import { Text } from "react-native";
import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import Row from "../../Components/Row";
import { textStyles } from "../../Config/theme";
import { formatFailCounts } from "../../Domain/audits/display";
import { formatRelativeDate } from "../../Domain/dates";
import { joinDetails } from "../../Domain/text";
import { useCurrentUser } from "../../Queries/session";
import { useStoreRecord } from "../../Queries/stores";
import { useTemplateRecord } from "../../Queries/templates";
import { useUserRecord } from "../../Queries/users";
import AuditStatusBadge from "./AuditStatusBadge";
import ScoreRing from "./ScoreRing";

/** A list card that needs only the audit's summary fields. `children` are further badges. */
const AuditCard = ({ audit, children }) => {
    const navigation = useNavigation();
    const isOwn = useCurrentUser().id === audit.auditorId;
    const { data: store } = useStoreRecord(audit.storeId);
    const { data: template } = useTemplateRecord(audit.templateId);
    const { data: auditor } = useUserRecord(audit.auditorId);
    return (
        <Card
            onPress={() =>
                navigation.navigate("AuditSummary", { auditId: audit.id })
            }
        >
            <ListRow
                leading={<ScoreRing audit={audit} />}
                title={store?.name}
                subtitle={joinDetails(
                    formatRelativeDate(audit.submittedAt),
                    template?.name,
                    !isOwn && auditor?.name,
                )}
            />
            <Row justifyContent="space-between">
                <Row>
                    <AuditStatusBadge audit={audit} />
                    {children}
                </Row>
                <Text style={textStyles.caption}>
                    {formatFailCounts(audit)}
                </Text>
            </Row>
        </Card>
    );
};

export default AuditCard;
