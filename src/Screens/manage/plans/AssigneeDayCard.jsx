import { useNavigation } from "@react-navigation/native";
import { Text } from "react-native";
import Avatar from "../../../Components/Avatar";
import Card from "../../../Components/Card";
import Icon from "../../../Components/Icon";
import ListRow from "../../../Components/ListRow";
import ProgressBar from "../../../Components/ProgressBar";
import { palette, textStyles } from "../../../Config/theme";
import { getCalendarDate } from "../../../Domain/dates";
import { summariseProgress } from "../../../Domain/plans/planProgress";
import { formatCount } from "../../../Domain/text";
import { getRecordName } from "./planDisplay";
import ProgressBadges from "./ProgressBadges";

/** One auditor's progress on `date`. It opens their plan, or the form if they have no visits. */
const AssigneeDayCard = ({ assignee: { id, name, visits }, date, now }) => {
    const navigation = useNavigation();
    if (visits.length === 0) {
        return (
            <Card
                aria-label={`${name}, no visits, add a plan`}
                onPress={() =>
                    navigation.navigate("PlanForm", { assigneeId: id, date })
                }
            >
                <ListRow
                    leading={<Avatar name={name} tone="neutral" />}
                    title={name}
                    subtitle="No visits"
                    accessory={<Icon name="plus" color={palette.link} />}
                />
            </Card>
        );
    }

    const isUpcoming = date > getCalendarDate(now);
    const progress = summariseProgress(visits, now);
    const fraction = progress.auditedCount / progress.visitCount;
    return (
        <Card
            onPress={() =>
                navigation.navigate("PlanDetail", {
                    planId: visits[0].beatPlanId,
                })
            }
        >
            <ListRow
                leading={<Avatar name={name} />}
                title={name}
                subtitle={
                    isUpcoming
                        ? formatCount(visits.length, "visit")
                        : `${progress.auditedCount} of ${progress.visitCount} audited`
                }
                hasChevron
            />
            {isUpcoming ? (
                <Text numberOfLines={2} style={textStyles.caption}>
                    {visits.map(visit => getRecordName(visit.store)).join(", ")}
                </Text>
            ) : (
                <ProgressBar
                    fraction={fraction}
                    tone={fraction === 1 ? "success" : "info"}
                />
            )}
            <ProgressBadges progress={progress} />
        </Card>
    );
};

export default AssigneeDayCard;
