import { StyleSheet, Text, useWindowDimensions, View } from "react-native";
import Card from "../../Components/Card";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import RowGroup from "../../Components/RowGroup";
import { space, textStyles, tones } from "../../Config/theme";
import { describeCheckIn } from "../../Domain/visits/checkInDisplay";
import { formatMeters } from "../../Domain/visits/distanceDisplay";
import { MAX_ACCURACY_M } from "../../Domain/visits/geofence";
import GeofenceDiagram from "./GeofenceDiagram";

// Below this height, in units of the text size, the diagram would push the result out of view.
const MIN_HEIGHT_FOR_DIAGRAM = 600;

const LOCATING_DESCRIPTION = {
    title: "Finding your location…",
    message: "This takes a few seconds.",
};
const RESULT_ICON_PROPS = {
    pending: { icon: "dots-horizontal", tone: "neutral", label: "measuring" },
    passed: { icon: "check", tone: "success", label: "passed" },
    failed: { icon: "close", tone: "error", label: "failed" },
};

const getResultIconProps = passed => {
    if (passed === undefined) {
        return RESULT_ICON_PROPS.pending;
    }
    return passed ? RESULT_ICON_PROPS.passed : RESULT_ICON_PROPS.failed;
};

const MeasurementRow = ({ title, valueM, limitM, limitSuffix }) => {
    const isMeasured = valueM !== undefined;
    const { icon, tone, label } = getResultIconProps(
        isMeasured ? valueM <= limitM : undefined,
    );
    const value = isMeasured ? formatMeters(valueM) : "–";
    const requirement = `${formatMeters(limitM)} ${limitSuffix}`;
    return (
        <ListRow
            accessible
            role="group"
            aria-label={`${title}: ${value}, ${label}. Needs ${requirement}.`}
            leading={<IconTile icon={icon} tone={tone} size={32} isRound />}
            title={title}
            subtitle={requirement}
            trailing={<Text style={textStyles.heading}>{value}</Text>}
        />
    );
};

/** The result of `checkIn`, or without it the search for a position near `store`. */
const CheckInResult = ({ store, checkIn }) => {
    const { height, fontScale } = useWindowDimensions();
    const radiusM = checkIn?.storeRadiusM ?? store.radiusM;
    const { title, message } = checkIn
        ? describeCheckIn(checkIn)
        : LOCATING_DESCRIPTION;
    const { color } = tones[getResultIconProps(checkIn?.passed).tone];

    return (
        <>
            <Card>
                {height / fontScale >= MIN_HEIGHT_FOR_DIAGRAM && (
                    <GeofenceDiagram radiusM={radiusM} checkIn={checkIn} />
                )}
                <View
                    aria-live="polite"
                    collapsable={false}
                    style={styles.texts}
                >
                    <Text
                        role="heading"
                        aria-level={2}
                        style={[styles.title, { color }]}
                    >
                        {title}
                    </Text>
                    <Text style={styles.message}>{message}</Text>
                </View>
            </Card>
            <Card>
                <RowGroup>
                    <MeasurementRow
                        title="Distance to store"
                        valueM={checkIn?.distanceM}
                        limitM={radiusM}
                        limitSuffix="or less"
                    />
                    <MeasurementRow
                        title="GPS accuracy"
                        valueM={checkIn?.accuracyM}
                        limitM={MAX_ACCURACY_M}
                        limitSuffix="or better"
                    />
                </RowGroup>
            </Card>
        </>
    );
};

const styles = StyleSheet.create({
    texts: { alignItems: "center", gap: space.sm, paddingVertical: space.sm },
    title: { ...textStyles.title, textAlign: "center" },
    message: { ...textStyles.secondary, maxWidth: 280, textAlign: "center" },
});

export default CheckInResult;
