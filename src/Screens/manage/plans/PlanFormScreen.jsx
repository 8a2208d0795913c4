import QueryFallbackScreen from "../../../Components/states/QueryFallbackScreen";
import { useBeatPlan, usePlanningView } from "../../../Queries/plans";
import RecordEditor from "../common/RecordEditor";
import EditPlanForm from "./EditPlanForm";
import NewPlanForm from "./NewPlanForm";

/** Edits the plan or refused create `planId`. A new plan starts from `assigneeId`, `visits`, and `date` or `schedule`. */
const PlanFormScreen = ({ route }) => {
    const { planId, ...defaults } = route.params ?? {};
    const viewQuery = usePlanningView();
    const planQuery = useBeatPlan(planId);
    const title = planId ? "Edit plan" : "New plan";
    const unresolvedQuery = [viewQuery, planQuery].find(
        query => query.data === undefined,
    );
    if (unresolvedQuery) {
        return <QueryFallbackScreen title={title} query={unresolvedQuery} />;
    }
    const renderForm = edit => {
        if (edit.isNew) {
            return (
                <NewPlanForm
                    edit={edit}
                    view={viewQuery.data}
                    defaults={defaults}
                />
            );
        }
        // `edit` keeps its record when a pull removes the plan, but `planQuery.data` becomes null.
        return planQuery.data ? (
            <EditPlanForm
                edit={edit}
                view={viewQuery.data}
                plan={planQuery.data}
            />
        ) : (
            <QueryFallbackScreen title={title} query={planQuery} />
        );
    };
    return (
        <RecordEditor
            title={title}
            entity="beatPlan"
            collection="beatPlans"
            recordId={planId}
        >
            {renderForm}
        </RecordEditor>
    );
};

export default PlanFormScreen;
