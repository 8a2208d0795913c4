import { StyleSheet, Text, View } from "react-native";
import Card from "../../../Components/Card";
import Icon from "../../../Components/Icon";
import ListRow from "../../../Components/ListRow";
import { space, textStyles, tones } from "../../../Config/theme";
import { formatTime } from "../../../Domain/dates";
import { formatCount, joinDetails } from "../../../Domain/text";
import { formatMeters } from "../../../Domain/visits/distanceDisplay";
import { getVisitStatus } from "../../../Domain/visits/visitStatus";
import VisitStatusBadge from "../../visits/VisitStatusBadge";
import { getRecordName } from "./planDisplay";

const describeCheckIns = checkIns => {
    const passedCheckIn = checkIns.find(checkIn => checkIn.passed);
    const { at, distanceM, accuracyM } = passedCheckIn ?? checkIns.at(-1);
    const distanceText = `${formatMeters(distanceM)} from the store`;
    return passedCheckIn
        ? {
              icon: "map-marker-check-outline",
              tone: "success",
              text: joinDetails(
                  `Checked in at ${formatTime(at)}`,
                  distanceText,
              ),
          }
        : {
              icon: "map-marker-alert-outline",
              tone: "warning",
              text: joinDetails(
                  `${formatCount(checkIns.length, "failed check-in")}, last at ${formatTime(at)}`,
                  distanceText,
                  `GPS accuracy ${formatMeters(accuracyM)}`,
              ),
          };
};

const CheckInSummary = ({ checkIns }) => {
    const { icon, tone, text } = describeCheckIns(checkIns);
    const { color } = tones[tone];
    return (
        <View style={styles.checkIn}>
            <Icon name={icon} size={18} color={color} />
            <Text style={[styles.checkInText, { color }]}>{text}</Text>
        </View>
    );
};

/** A visit from `joinVisitRecords` as a manager sees it: its status and its check-ins. */
const TeamVisitCard = ({ visit, now, leading, subtitle, children }) => (
    <Card>
        <ListRow
            leading={leading}
            title={getRecordName(visit.store)}
            subtitle={subtitle}
            trailing={<VisitStatusBadge status={getVisitStatus(visit, now)} />}
        />
        {visit.checkIns.length > 0 && (
            <CheckInSummary checkIns={visit.checkIns} />
        )}
        {children}
    </Card>
);

const styles = StyleSheet.create({
    checkIn: { flexDirection: "row", gap: space.sm },
    checkInText: { ...textStyles.caption, flex: 1 },
});

export default TeamVisitCard;
