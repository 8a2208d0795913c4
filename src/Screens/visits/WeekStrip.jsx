import { ScrollView, StyleSheet, Text, View } from "react-native";
import Touchable from "../../Components/Touchable";
import {
    MAX_BAR_FONT_SCALE,
    MIN_TOUCH_SIZE,
    palette,
    radii,
    space,
    textStyles,
} from "../../Config/theme";
import { formatDate, formatLongDate } from "../../Domain/dates";
import { listWeekDates } from "../../Domain/visits/planDates";

const DayButton = ({ date, isSelected, isMarked, onPress }) => {
    const color = isSelected ? palette.link : palette.inverseText;
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatLongDate(date)}${isMarked ? ", has visits" : ""}`}
            onPress={onPress}
            style={[styles.day, isSelected && styles.selectedDay]}
        >
            <Text
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={[textStyles.caption, { color }]}
            >
                {formatDate(date, "EEE")}
            </Text>
            <Text
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={[textStyles.heading, { color }]}
            >
                {formatDate(date, "d")}
            </Text>
            <View
                style={[styles.dot, isMarked && { backgroundColor: color }]}
            />
        </Touchable>
    );
};

/** A header's choice among the seven calendar dates around `value`. `markedDates` have visits. */
const WeekStrip = ({ today, value, markedDates = [], onChange }) => (
    // Seven touch targets are wider than the narrowest phone.
    <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Date"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.days}
    >
        {listWeekDates(value, today).map(date => (
            <DayButton
                key={date}
                date={date}
                isSelected={date === value}
                isMarked={markedDates.includes(date)}
                onPress={() => onChange(date)}
            />
        ))}
    </ScrollView>
);

const styles = StyleSheet.create({
    strip: { marginHorizontal: -space.lg },
    days: { flexGrow: 1, paddingHorizontal: space.lg },
    day: {
        flexGrow: 1,
        minWidth: MIN_TOUCH_SIZE,
        alignItems: "center",
        paddingTop: 7,
        paddingBottom: 5,
        borderRadius: radii.button,
    },
    selectedDay: { backgroundColor: palette.surface },
    dot: { width: 4, height: 4, borderRadius: radii.round },
});

export default WeekStrip;
