import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Modal, Pressable, StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
    MIN_TOUCH_SIZE,
    palette,
    radii,
    space,
    textStyles,
} from "../Config/theme";

const ToolbarButton = ({ label, onPress }) => (
    <Pressable
        role="button"
        onPress={onPress}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
        <Text style={styles.buttonLabel}>{label}</Text>
    </Pressable>
);

// On iOS the library renders only a calendar view, with no dialog and no buttons.
const DatePicker = ({
    value,
    minimumDate,
    maximumDate,
    onSelect,
    onDismiss,
}) => {
    const [selectedDate, setSelectedDate] = useState(value);
    const insets = useSafeAreaInsets();

    return (
        <Modal transparent animationType="fade" onRequestClose={onDismiss}>
            <View
                style={styles.scrim}
                onAccessibilityEscape={() => onDismiss()}
            >
                <Pressable
                    accessible={false}
                    style={StyleSheet.absoluteFill}
                    onPress={() => onDismiss()}
                />
                <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
                    <View style={styles.toolbar}>
                        <ToolbarButton
                            label="Cancel"
                            onPress={() => onDismiss()}
                        />
                        <Text role="heading" style={styles.title}>
                            Choose a date
                        </Text>
                        <ToolbarButton
                            label="Done"
                            onPress={() => onSelect(selectedDate)}
                        />
                    </View>
                    <DateTimePicker
                        accessibilityLabel="Calendar"
                        mode="date"
                        display="inline"
                        themeVariant="light"
                        accentColor={palette.primary}
                        value={selectedDate}
                        minimumDate={minimumDate}
                        maximumDate={maximumDate}
                        onValueChange={(_event, date) => setSelectedDate(date)}
                        style={styles.calendar}
                    />
                </View>
            </View>
        </Modal>
    );
};

const styles = StyleSheet.create({
    scrim: {
        flex: 1,
        justifyContent: "flex-end",
        backgroundColor: palette.scrim,
    },
    sheet: {
        backgroundColor: palette.surface,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
    },
    toolbar: {
        flexDirection: "row",
        alignItems: "center",
        padding: space.xs,
        borderBottomWidth: 1,
        borderBottomColor: palette.divider,
    },
    title: { ...textStyles.heading, flex: 1, textAlign: "center" },
    button: {
        minHeight: MIN_TOUCH_SIZE,
        justifyContent: "center",
        paddingHorizontal: space.lg,
    },
    pressed: { opacity: 0.5 },
    buttonLabel: { ...textStyles.button, color: palette.link },
    calendar: { alignSelf: "center" },
});

export default DatePicker;
