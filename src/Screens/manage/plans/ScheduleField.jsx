import { StyleSheet, View } from "react-native";
import Chip from "../../../Components/Chip";
import FieldFrame from "../../../Components/forms/FieldFrame";
import OptionRow from "../../../Components/forms/OptionRow";
import SelectField from "../../../Components/forms/SelectField";
import { MAX_REPEAT_WEEK_COUNT } from "../../../Config/limits";
import { space } from "../../../Config/theme";
import { toggleValue } from "../../../Domain/arrays";
import { getWeekday } from "../../../Domain/plans/planSchedule";
import { formatCount } from "../../../Domain/text";
import DateField from "../../common/DateField";

const WEEKDAYS_BY_LABEL = {
    Mon: 1,
    Tue: 2,
    Wed: 3,
    Thu: 4,
    Fri: 5,
    Sat: 6,
    Sun: 0,
};
const WEEK_COUNT_OPTIONS = Array.from(
    { length: MAX_REPEAT_WEEK_COUNT },
    (_, index) => ({ value: index + 1, label: formatCount(index + 1, "week") }),
);

/** A field whose value is the argument of `listScheduleDates`. */
const ScheduleField = ({ value, minimumDate, onChange }) => {
    const { isRepeated, weekdays } = value;
    const updateSchedule = changes => onChange({ ...value, ...changes });
    return (
        <>
            <DateField
                label={isRepeated ? "Starting from" : "Date"}
                value={value.date}
                minimumDate={minimumDate}
                onChange={date => updateSchedule({ date })}
            />
            <OptionRow
                role="switch"
                label="Repeat weekly"
                isChecked={isRepeated}
                onPress={() =>
                    updateSchedule({
                        isRepeated: !isRepeated,
                        weekdays: [getWeekday(value.date)],
                    })
                }
            />
            {isRepeated && (
                <>
                    <FieldFrame label="Repeat on">
                        <View style={styles.weekdays}>
                            {Object.entries(WEEKDAYS_BY_LABEL).map(
                                ([label, weekday]) => (
                                    <Chip
                                        key={weekday}
                                        role="checkbox"
                                        label={label}
                                        aria-checked={weekdays.includes(
                                            weekday,
                                        )}
                                        isSelected={weekdays.includes(weekday)}
                                        icon={
                                            weekdays.includes(weekday)
                                                ? "check"
                                                : "plus"
                                        }
                                        onPress={() =>
                                            updateSchedule({
                                                weekdays: toggleValue(
                                                    weekdays,
                                                    weekday,
                                                ),
                                            })
                                        }
                                    />
                                ),
                            )}
                        </View>
                    </FieldFrame>
                    <SelectField
                        label="Repeat for"
                        options={WEEK_COUNT_OPTIONS}
                        value={value.weekCount}
                        onChange={weekCount => updateSchedule({ weekCount })}
                    />
                </>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    weekdays: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});

export default ScheduleField;
