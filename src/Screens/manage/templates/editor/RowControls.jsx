import { StyleSheet, View } from "react-native";
import IconButton from "../../../../Components/IconButton";
import { palette } from "../../../../Config/theme";

const RowControls = ({ row, onMove, onOpenSheet }) => (
    <View style={styles.controls}>
        <IconButton
            icon="arrow-up"
            label={`Move ${row.label} up`}
            color={palette.secondaryText}
            disabled={row.index === 0}
            onPress={() => onMove(row, row.index - 1)}
        />
        <IconButton
            icon="arrow-down"
            label={`Move ${row.label} down`}
            color={palette.secondaryText}
            disabled={row.index === row.siblingCount - 1}
            onPress={() => onMove(row, row.index + 1)}
        />
        <IconButton
            icon="dots-vertical"
            label={`Actions for ${row.label}`}
            color={palette.secondaryText}
            onPress={() => onOpenSheet("rowActions", row)}
        />
    </View>
);

const styles = StyleSheet.create({ controls: { flexDirection: "row" } });

export default RowControls;
