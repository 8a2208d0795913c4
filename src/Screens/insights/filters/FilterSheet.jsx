import { useForm, useWatch } from "react-hook-form";
import ChipGroup from "../../../Components/ChipGroup";
import ControlledField from "../../../Components/forms/ControlledField";
import SelectField from "../../../Components/forms/SelectField";
import BottomSheet from "../../../Components/overlays/BottomSheet";
import ScreenFooter from "../../../Components/ScreenFooter";
import {
    omitEmptyFilters,
    PERIOD_LABELS,
} from "../../../Domain/insights/filters";
import DateField from "../../common/DateField";

const CUSTOM_PERIOD = "custom";
const PERIOD_OPTIONS = [
    ...Object.entries(PERIOD_LABELS).map(([value, label]) => ({
        value,
        label,
    })),
    {
        value: CUSTOM_PERIOD,
        label: "Choose dates",
        icon: "calendar-range-outline",
    },
];

const validateDateFrom = dateFrom =>
    dateFrom ? undefined : "Choose the first day.";

const validateDateTo = (dateTo, { dateFrom }) => {
    if (!dateTo) {
        return "Choose the last day.";
    }
    return dateTo < dateFrom
        ? "The last day can't be before the first."
        : undefined;
};

const convertToFilters = ({ period, dateFrom, dateTo, ...otherValues }) =>
    omitEmptyFilters({
        ...otherValues,
        ...(period === CUSTOM_PERIOD ? { dateFrom, dateTo } : { period }),
    });

/** Edits the period of `filters`, and one more entry for each of `selectFilters`. */
const FilterSheet = ({
    title,
    filters,
    selectFilters = [],
    onApply,
    onReset,
    onClose,
}) => {
    const { control, handleSubmit } = useForm({
        defaultValues: {
            ...Object.fromEntries(
                selectFilters.map(({ name }) => [name, null]),
            ),
            ...filters,
            period: filters.dateFrom ? CUSTOM_PERIOD : filters.period,
        },
    });
    const period = useWatch({ control, name: "period" });

    const applyValues = values => {
        onClose();
        onApply(convertToFilters(values));
    };
    const resetFilters = () => {
        onClose();
        onReset();
    };

    return (
        <BottomSheet
            title={title}
            onClose={onClose}
            footer={
                <ScreenFooter
                    secondary={{ label: "Reset", onPress: resetFilters }}
                    primary={{
                        label: "Apply",
                        onPress: handleSubmit(applyValues),
                    }}
                />
            }
        >
            <ControlledField
                component={ChipGroup}
                control={control}
                name="period"
                label="Period"
                options={PERIOD_OPTIONS}
            />
            {period === CUSTOM_PERIOD && (
                <>
                    <ControlledField
                        component={DateField}
                        control={control}
                        name="dateFrom"
                        label="First day"
                        validate={validateDateFrom}
                    />
                    <ControlledField
                        component={DateField}
                        control={control}
                        name="dateTo"
                        label="Last day"
                        validate={validateDateTo}
                    />
                </>
            )}
            {selectFilters.map(({ name, label, allLabel, options }) => (
                <ControlledField
                    key={name}
                    component={SelectField}
                    control={control}
                    name={name}
                    label={label}
                    options={[{ value: null, label: allLabel }, ...options]}
                />
            ))}
        </BottomSheet>
    );
};

export default FilterSheet;
