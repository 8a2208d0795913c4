import { useState } from "react";
import { StyleSheet, View } from "react-native";
import IconButton from "../../../Components/IconButton";
import ListRow from "../../../Components/ListRow";
import ActionSheet from "../../../Components/overlays/ActionSheet";
import SelectSheet from "../../../Components/overlays/SelectSheet";
import { palette, space } from "../../../Config/theme";
import { joinDetails } from "../../../Domain/text";
import { VISIT_STATUS_BADGES } from "../../../Domain/visits/visitStatus";
import StopMarker from "../../visits/StopMarker";
import { getRecordName } from "./planDisplay";

/** A visit in the plan form. With `startedStatus` it can be moved, but not changed or removed. */
const EditableVisitRow = ({
    index,
    visitCount,
    store,
    template,
    startedStatus,
    templateSelectProps,
    onMove,
    onRemove,
}) => {
    const [openSheetName, setOpenSheetName] = useState(null);
    const closeSheet = () => setOpenSheetName(null);
    const storeName = getRecordName(store);
    const lastIndex = visitCount - 1;
    const actions = [
        !startedStatus && {
            icon: "clipboard-list-outline",
            label: "Change questionnaire",
            onPress: () => setOpenSheetName("template"),
        },
        index > 0 && {
            icon: "arrow-collapse-up",
            label: "Visit first",
            onPress: () => onMove(0),
        },
        index < lastIndex && {
            icon: "arrow-down",
            label: "Move down",
            onPress: () => onMove(index + 1),
        },
        index < lastIndex && {
            icon: "arrow-collapse-down",
            label: "Visit last",
            onPress: () => onMove(lastIndex),
        },
        !startedStatus && {
            icon: "trash-can-outline",
            tone: "error",
            label: "Remove from plan",
            onPress: onRemove,
        },
    ].filter(Boolean);
    return (
        <View style={styles.row}>
            <View style={styles.texts}>
                <ListRow
                    leading={
                        <StopMarker
                            stopNumber={index + 1}
                            status={startedStatus ?? "planned"}
                        />
                    }
                    title={storeName}
                    subtitle={joinDetails(
                        getRecordName(template),
                        VISIT_STATUS_BADGES[startedStatus]?.label,
                    )}
                />
            </View>
            <IconButton
                icon="arrow-up"
                label={`Move ${storeName} up`}
                color={palette.secondaryText}
                disabled={index === 0}
                onPress={() => onMove(index - 1)}
            />
            <IconButton
                icon="dots-vertical"
                label={`Actions for ${storeName}`}
                color={palette.secondaryText}
                disabled={actions.length === 0}
                onPress={() => setOpenSheetName("actions")}
            />
            {openSheetName === "actions" && (
                <ActionSheet
                    title={storeName}
                    actions={actions}
                    onClose={closeSheet}
                />
            )}
            {openSheetName === "template" && (
                <SelectSheet
                    title="Questionnaire"
                    {...templateSelectProps}
                    onClose={closeSheet}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", marginRight: -space.md },
    texts: { flex: 1 },
});

export default EditableVisitRow;
