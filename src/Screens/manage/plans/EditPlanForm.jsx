import { useMemo, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import ControlledField from "../../../Components/forms/ControlledField";
import Screen from "../../../Components/Screen";
import ScreenFooter from "../../../Components/ScreenFooter";
import ScreenScroll from "../../../Components/ScreenScroll";
import {
    buildUpdatePayload,
    listEditedVisits,
} from "../../../Domain/plans/planFormValues";
import { updatePlan } from "../../../Domain/plans/planOperations";
import { findBatchRefusal } from "../../../Domain/plans/planRefusals";
import { canCancelVisit } from "../../../Domain/plans/visitSelection";
import { joinDetails } from "../../../Domain/text";
import { listVisitDependencies } from "../../../Queries/plans";
import { useCloseSavedForm } from "../../common/useCloseSavedForm";
import { useCurrentTime } from "../../common/useCurrentTime";
import RefusedEditNotice from "../common/RefusedEditNotice";
import { formatPlanDate, getRecordName } from "./planDisplay";
import VisitListField from "./VisitListField";

const EditPlanForm = ({ edit, view, plan }) => {
    const now = useCurrentTime();
    // Only a visit that the form has shown can be removed by it.
    const [planVisits] = useState(plan.visits);
    const [defaultValues] = useState(() => ({
        visits: listEditedVisits(view, {
            planVisits,
            refusedVisits: edit.values.visits,
            now,
        }),
    }));
    const { control, formState, handleSubmit } = useForm({ defaultValues });
    const closeSavedForm = useCloseSavedForm(formState.isDirty);
    const visits = useWatch({ control, name: "visits" });
    const payload = useMemo(
        () => buildUpdatePayload(view, planVisits, visits),
        [view, planVisits, visits],
    );
    const refusal = useMemo(
        () =>
            findBatchRefusal(view, updatePlan(view, { ...payload, plan }, now)),
        [view, payload, plan, now],
    );

    const savePlan = handleSubmit(async () => {
        await edit.saveEdit(payload, {
            dependsOn: listVisitDependencies([...planVisits, ...visits]),
        });
        closeSavedForm("Plan saved");
    });

    // The stored plan record has no `visits`; only the refused input does.
    const describeValues = values => ({
        Visits: (values.visits ?? planVisits)
            .map(({ storeId }) =>
                getRecordName(view.getRecord("stores", storeId)),
            )
            .join(", "),
    });

    return (
        <Screen
            title="Edit plan"
            subtitle={joinDetails(
                getRecordName(plan.assignee),
                formatPlanDate(plan.date),
            )}
            footer={
                <ScreenFooter
                    hint={refusal?.message}
                    primary={{
                        label: "Save plan",
                        disabled: Boolean(refusal),
                        onPress: savePlan,
                    }}
                />
            }
        >
            <ScreenScroll>
                <RefusedEditNotice
                    edit={edit}
                    describeValues={describeValues}
                />
                <ControlledField
                    component={VisitListField}
                    control={control}
                    name="visits"
                    view={view}
                    startedVisits={plan.visits.filter(
                        visit => !canCancelVisit(visit, visit.assignee, now),
                    )}
                />
            </ScreenScroll>
        </Screen>
    );
};

export default EditPlanForm;
