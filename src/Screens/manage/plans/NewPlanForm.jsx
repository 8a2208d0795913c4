import { useMemo } from "react";
import { useForm, useWatch } from "react-hook-form";
import Card from "../../../Components/Card";
import ControlledField from "../../../Components/forms/ControlledField";
import SelectField from "../../../Components/forms/SelectField";
import Screen from "../../../Components/Screen";
import ScreenFooter from "../../../Components/ScreenFooter";
import ScreenScroll from "../../../Components/ScreenScroll";
import { addCalendarDays, getCalendarDate } from "../../../Domain/dates";
import { buildCreatePayload } from "../../../Domain/plans/planFormValues";
import { previewNewPlan } from "../../../Domain/plans/planPreviews";
import { inferSchedule } from "../../../Domain/plans/planSchedule";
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
        visits = [],
    } = { ...defaults, ...edit.values };
    const { control, formState, handleSubmit } = useForm({
        defaultValues: { assigneeId, schedule: inferSchedule(dates), visits },
    });
    const closeSavedForm = useCloseSavedForm(formState.isDirty);
    const values = useWatch({ control });
    const preview = useMemo(
        () => previewNewPlan(view, buildCreatePayload(values), today),
        [view, values, today],
    );

    const savePlan = handleSubmit(async () => {
        await edit.saveEdit(buildCreatePayload(values), {
            dependsOn: listVisitDependencies(values.visits, values.assigneeId),
        });
        closeSavedForm(`${formatCount(preview.addedCount, "visit")} planned`);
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
                        onPress: savePlan,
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
                </ScreenScroll>
            </PlanPrerequisiteGate>
        </Screen>
    );
};

export default NewPlanForm;
