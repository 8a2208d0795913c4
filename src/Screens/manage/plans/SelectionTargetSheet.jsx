import { useMemo } from "react";
import { useForm, useWatch } from "react-hook-form";
import ControlledField from "../../../Components/forms/ControlledField";
import OptionRow from "../../../Components/forms/OptionRow";
import SelectField from "../../../Components/forms/SelectField";
import BottomSheet from "../../../Components/overlays/BottomSheet";
import ScreenFooter from "../../../Components/ScreenFooter";
import { getCalendarDate } from "../../../Domain/dates";
import {
    buildSelectionChange,
    createSelectionFormValues,
} from "../../../Domain/plans/planFormValues";
import { previewSelection } from "../../../Domain/plans/planPreviews";
import { formatCount } from "../../../Domain/text";
import { useAssignees } from "../../../Queries/plans";
import DateField from "../../common/DateField";
import { useCurrentTime } from "../../common/useCurrentTime";
import { createNameOptions } from "./planDisplay";

const ACTION_LABELS = { reassign: "Reassign", copy: "Copy" };

/**
 * Asks to whom and to which date `action` takes `visits`, starting from the target of
 * `initialChange`, then calls `onSave(change, addedCount)`.
 */
const SelectionTargetSheet = ({
    action,
    initialChange,
    view,
    visits,
    onSave,
    onClose,
}) => {
    const now = useCurrentTime();
    const { data: assignees } = useAssignees();
    const { control, setValue } = useForm({
        defaultValues: createSelectionFormValues(visits, {
            ...initialChange,
            action,
        }),
    });
    const values = useWatch({ control });
    const change = useMemo(
        () => buildSelectionChange(visits, values),
        [visits, values],
    );
    const preview = useMemo(
        () => previewSelection(view, visits, change, now),
        [view, visits, change, now],
    );
    const hasSeveralDates = visits[0].date !== visits.at(-1).date;
    return (
        <BottomSheet
            title={`${ACTION_LABELS[action]} ${formatCount(visits.length, "visit")}`}
            onClose={onClose}
            footer={
                <ScreenFooter
                    hint={preview.message}
                    primary={{
                        label: ACTION_LABELS[action],
                        disabled: !preview.isValid,
                        onPress: () => onSave(change, preview.addedCount),
                    }}
                />
            }
        >
            <ControlledField
                component={SelectField}
                control={control}
                name="assigneeId"
                label="To auditor"
                options={[
                    { value: null, label: "Same auditor" },
                    ...createNameOptions(assignees),
                ]}
            />
            <ControlledField
                component={DateField}
                control={control}
                name="date"
                label={
                    hasSeveralDates && values.keepsIntervals
                        ? "Starting from"
                        : "On date"
                }
                placeholder="Same date"
                minimumDate={getCalendarDate(now)}
            />
            {hasSeveralDates && values.date !== null && (
                <OptionRow
                    role="switch"
                    label="Keep the days apart"
                    description={
                        values.keepsIntervals
                            ? "Later visits follow at the same intervals"
                            : "Every visit goes on this one date"
                    }
                    isChecked={values.keepsIntervals}
                    onPress={() =>
                        setValue("keepsIntervals", !values.keepsIntervals)
                    }
                />
            )}
        </BottomSheet>
    );
};

export default SelectionTargetSheet;
