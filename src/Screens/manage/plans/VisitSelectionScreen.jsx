import QueryFallbackScreen from "../../../Components/states/QueryFallbackScreen";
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
        <QueryFallbackScreen title="Select visits" query={viewQuery} />
    );
};

export default VisitSelectionScreen;
