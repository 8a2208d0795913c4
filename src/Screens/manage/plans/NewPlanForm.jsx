import { useMemo } from "react";
import { useForm, useWatch } from "react-hook-form";
import Button from "../../../Components/Button";
import Card from "../../../Components/Card";
import ControlledField from "../../../Components/forms/ControlledField";
import SelectField from "../../../Components/forms/SelectField";
import Screen from "../../../Components/Screen";
import ScreenFooter from "../../../Components/ScreenFooter";
import ScreenScroll from "../../../Components/ScreenScroll";
import { addCalendarDays, getCalendarDate } from "../../../Domain/dates";
import { buildCreatePayload } from "../../../Domain/plans/planFormValues";
import { previewNewPlan } from "../../../Domain/plans/planPreviews";
import {
    advanceSchedule,
    inferSchedule,
} from "../../../Domain/plans/planSchedule";
import { formatCount } from "../../../Domain/text";
import { listVisitDependencies, useAssignees } from "../../../Queries/plans";
import { useCloseSavedForm } from "../../common/useCloseSavedForm";
import { useCurrentTime } from "../../common/useCurrentTime";
import RefusedEditNotice from "../common/RefusedEditNotice";
import { createNameOptions } from "./planDisplay";
import PlanPrerequisiteGate from "./PlanPrerequisiteGate";
import ScheduleField from "./ScheduleField";
import VisitListField from "./VisitListField";

const NewPlanForm = ({ edit, view, defaults }) => {
    const today = getCalendarDate(useCurrentTime());
    const { data: assignees } = useAssignees();
    const {
        assigneeId = null,
        date = addCalendarDays(today, 1),
        dates = [date],
        schedule = inferSchedule(dates),
        visits = [],
    } = { ...defaults, ...edit.values };
    const { control, formState } = useForm({
        defaultValues: { assigneeId, schedule, visits },
    });
    const closeSavedForm = useCloseSavedForm(formState.isDirty);
    const values = useWatch({ control });
    const preview = useMemo(
        () => previewNewPlan(view, buildCreatePayload(values), today),
        [view, values, today],
    );

    const savePlan = async nextRoute => {
        await edit.saveEdit(buildCreatePayload(values), {
            dependsOn: listVisitDependencies(values.visits, values.assigneeId),
        });
        closeSavedForm(
            `${formatCount(preview.addedCount, "visit")} planned`,
            nextRoute,
        );
    };
    const saveAndOpenNextDay = () =>
        savePlan({
            name: "PlanForm",
            params: {
                assigneeId: values.assigneeId,
                schedule: advanceSchedule(values.schedule),
            },
        });

    return (
        <Screen
            title="New plan"
            footer={
                <ScreenFooter
                    hint={preview.message}
                    primary={{
                        label: "Assign plan",
                        disabled: !preview.isValid,
                        onPress: () => savePlan(),
                    }}
                />
            }
        >
            <PlanPrerequisiteGate isEnabled={values.visits.length === 0}>
                <ScreenScroll>
                    <RefusedEditNotice edit={edit} />
                    <Card>
                        <ControlledField
                            component={SelectField}
                            control={control}
                            name="assigneeId"
                            label="Auditor"
                            options={createNameOptions(assignees)}
                        />
                        <ControlledField
                            component={ScheduleField}
                            control={control}
                            name="schedule"
                            minimumDate={today}
                        />
                    </Card>
                    <ControlledField
                        component={VisitListField}
                        control={control}
                        name="visits"
                        view={view}
                    />
                    {preview.isValid && (
                        <Button
                            variant="text"
                            label="Assign, then plan the next day"
                            trailingIcon="arrow-right"
                            onPress={saveAndOpenNextDay}
                        />
                    )}
                </ScreenScroll>
            </PlanPrerequisiteGate>
        </Screen>
    );
};

export default NewPlanForm;
