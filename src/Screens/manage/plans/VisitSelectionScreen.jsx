import Screen from "../../../Components/Screen";
import QueryView from "../../../Components/states/QueryView";
import { usePlanningView } from "../../../Queries/plans";
import RecordEditor from "../common/RecordEditor";
import VisitSelectionForm from "./VisitSelectionForm";

/** Takes the filters of `findSelectableVisits` as parameters, or the `batchId` of a refused selection. */
const VisitSelectionScreen = ({ route }) => {
    const { batchId, ...filters } = route.params ?? {};
    const viewQuery = usePlanningView();
    return viewQuery.data ? (
        <RecordEditor
            title="Select visits"
            entity="visitSelection"
            collection="beatPlans"
            recordId={batchId}
        >
            {edit => (
                <VisitSelectionForm
                    edit={edit}
                    view={viewQuery.data}
                    initialFilters={filters}
                />
            )}
        </RecordEditor>
    ) : (
        <Screen title="Select visits">
            <QueryView query={viewQuery} />
        </Screen>
    );
};

export default VisitSelectionScreen;
