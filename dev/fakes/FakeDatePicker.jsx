import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons/static";
import {
    addDays,
    addMonths,
    differenceInCalendarDays,
    format,
    isSameDay,
    isSameMonth,
    isToday,
    startOfISOWeek,
    startOfMonth,
} from "date-fns";
import { useState } from "react";
import { Modal, Pressable, StyleSheet, Text, View } from "react-native";
import { DAYS_PER_WEEK } from "../../src/Config/durations";
import {
    elevations,
    MIN_TOUCH_SIZE,
    palette,
    radii,
    space,
    textStyles,
} from "../../src/Config/theme";

const WEEK_ROW_COUNT = 6;

const listGridDays = month =>
    Array.from({ length: DAYS_PER_WEEK * WEEK_ROW_COUNT }, (_, index) =>
        addDays(startOfISOWeek(month), index),
    );

const isOutOfRange = (day, minimumDate, maximumDate) =>
    differenceInCalendarDays(day, minimumDate ?? day) < 0 ||
    differenceInCalendarDays(day, maximumDate ?? day) > 0;

const MonthButton = ({ label, icon, onPress }) => (
    <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        style={styles.button}
    >
        <MaterialDesignIcons name={icon} size={24} color={palette.text} />
    </Pressable>
);

const DayButton = ({ day, isSelected, isDisabled, onPress }) => (
    <Pressable
        role="button"
        aria-label={format(day, "d MMMM yyyy")}
        disabled={isDisabled}
        onPress={onPress}
        style={styles.cell}
    >
        <View
            style={[
                styles.day,
                isToday(day) && styles.today,
                isSelected && styles.selectedDay,
            ]}
        >
            <Text
                style={[
                    textStyles.label,
                    isDisabled && styles.disabledText,
                    isSelected && styles.inverseText,
                ]}
            >
                {day.getDate()}
            </Text>
        </View>
    </Pressable>
);

/** A month calendar. Each day is a button labelled like "8 January 2027". */
const FakeDatePicker = ({
    value,
    minimumDate,
    maximumDate,
    onSelect,
    onDismiss,
}) => {
    const [month, setMonth] = useState(startOfMonth(value));
    const days = listGridDays(month);

    // The native pickers keep the time of day of `value`.
    const selectDay = day =>
        onSelect(addDays(value, differenceInCalendarDays(day, value)));

    return (
        <Modal transparent aria-label="Select date" onRequestClose={onDismiss}>
            <View style={styles.scrim}>
                <View style={styles.dialog}>
                    <View style={styles.header}>
                        <Text style={[textStyles.badge, styles.inverseText]}>
                            Select date
                        </Text>
                        <Text style={[textStyles.display, styles.inverseText]}>
                            {format(value, "EEE d MMM")}
                        </Text>
                    </View>
                    <View style={styles.monthRow}>
                        <MonthButton
                            label="Previous month"
                            icon="chevron-left"
                            onPress={() => setMonth(addMonths(month, -1))}
                        />
                        <Text style={textStyles.heading}>
                            {format(month, "MMMM yyyy")}
                        </Text>
                        <MonthButton
                            label="Next month"
                            icon="chevron-right"
                            onPress={() => setMonth(addMonths(month, 1))}
                        />
                    </View>
                    <View style={styles.grid}>
                        {days.slice(0, DAYS_PER_WEEK).map(day => (
                            <View key={day.getDay()} style={styles.cell}>
                                <Text style={textStyles.caption}>
                                    {format(day, "EEEEEE")}
                                </Text>
                            </View>
                        ))}
                        {days.map(day =>
                            isSameMonth(day, month) ? (
                                <DayButton
                                    key={day.getTime()}
                                    day={day}
                                    isSelected={isSameDay(day, value)}
                                    isDisabled={isOutOfRange(
                                        day,
                                        minimumDate,
                                        maximumDate,
                                    )}
                                    onPress={() => selectDay(day)}
                                />
                            ) : (
                                <View key={day.getTime()} style={styles.cell} />
                            ),
                        )}
                    </View>
                    <Pressable
                        role="button"
                        onPress={() => onDismiss()}
                        style={[styles.button, styles.cancelButton]}
                    >
                        <Text style={styles.cancelText}>Cancel</Text>
                    </Pressable>
                </View>
            </View>
        </Modal>
    );
};

export default FakeDatePicker;

const centered = { alignItems: "center", justifyContent: "center" };

const styles = StyleSheet.create({
    scrim: {
        ...centered,
        flex: 1,
        padding: space.md,
        backgroundColor: palette.scrim,
    },
    dialog: {
        ...elevations.floating,
        width: "100%",
        maxWidth: 340,
        overflow: "hidden",
        borderRadius: radii.sheet,
        backgroundColor: palette.surface,
    },
    header: {
        paddingHorizontal: space.xl,
        paddingVertical: space.lg,
        backgroundColor: palette.primary,
    },
    monthRow: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        padding: space.sm,
    },
    button: {
        ...centered,
        minWidth: MIN_TOUCH_SIZE,
        minHeight: MIN_TOUCH_SIZE,
    },
    grid: {
        flexDirection: "row",
        flexWrap: "wrap",
        paddingHorizontal: space.sm,
    },
    cell: { ...centered, width: "14.28%", height: 44 },
    day: { ...centered, width: 38, height: 38, borderRadius: radii.round },
    today: { borderWidth: 1, borderColor: palette.primary },
    selectedDay: { backgroundColor: palette.primary },
    inverseText: { color: palette.inverseText },
    disabledText: { color: palette.outlineStrong },
    cancelButton: {
        alignSelf: "flex-end",
        marginBottom: space.sm,
        paddingHorizontal: space.xl,
    },
    cancelText: { ...textStyles.button, color: palette.link },
});
