import { useNavigation } from "@react-navigation/native";
import { Text } from "react-native";
import Badge from "../../../Components/Badge";
import Card from "../../../Components/Card";
import ListRow from "../../../Components/ListRow";
import Row from "../../../Components/Row";
import { textStyles } from "../../../Config/theme";
import { formatFailCounts } from "../../../Domain/audits/labels";
import { formatWaitingTime } from "../../../Domain/review/queue";
import { joinDetails } from "../../../Domain/text";
import ScoreRing from "../../audits/ScoreRing";
import FlagCountBadge from "./FlagCountBadge";

const QueueCard = ({ entry, now }) => {
    const { audit, store, auditor, otherReviewer, flags } = entry;
    const navigation = useNavigation();
    return (
        <Card
            onPress={() =>
                navigation.navigate("QcReview", { auditId: audit.id })
            }
        >
            <ListRow
                leading={<ScoreRing audit={audit} />}
                title={store?.name}
                subtitle={joinDetails(auditor?.name, formatFailCounts(audit))}
            />
            <Row>
                <Badge
                    icon="clock-outline"
                    label={formatWaitingTime(audit, now)}
                />
                <FlagCountBadge flags={flags} />
                {audit.submissionNumber > 1 && (
                    <Badge tone="info" icon="replay" label="Resubmitted" />
                )}
                {audit.status === "in_review" && (
                    <Badge
                        tone="indigo"
                        icon="eye-outline"
                        label={`Being reviewed by ${otherReviewer?.name ?? "you"}`}
                    />
                )}
            </Row>
            {flags.length > 0 && (
                <Text numberOfLines={2} style={textStyles.caption}>
                    {[...new Set(flags.map(flag => flag.message))].join(" ")}
                </Text>
            )}
        </Card>
    );
};

export default QueueCard;
