import { useNavigation } from "@react-navigation/native";
import Badge from "../../../Components/Badge";
import Card from "../../../Components/Card";
import IconCaption from "../../../Components/IconCaption";
import ListRow from "../../../Components/ListRow";
import Row from "../../../Components/Row";
import { groupBy } from "../../../Domain/arrays";
import { formatFailCounts } from "../../../Domain/audits/display";
import { formatWaitingTime } from "../../../Domain/review/queue";
import { joinDetails } from "../../../Domain/text";
import ScoreRing from "../../audits/ScoreRing";
import FlagCountBadge from "./FlagCountBadge";

// An audit can have one flag per photo, so the queue shows the first of each kind.
const listDistinctFlags = flags =>
    [...groupBy(flags, flag => flag.icon).values()].map(([flag]) => flag);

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
            {listDistinctFlags(flags).map(({ icon, message }) => (
                <IconCaption
                    key={message}
                    icon={icon}
                    tone="warning"
                    text={message}
                />
            ))}
        </Card>
    );
};

export default QueueCard;
