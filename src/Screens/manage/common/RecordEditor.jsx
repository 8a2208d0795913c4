import Screen from "../../../Components/Screen";
import QueryView from "../../../Components/states/QueryView";
import { useRecordEdit } from "../../../Queries/recordEdits";

/** Renders the form screen `children(edit)` once its record has loaded; see `useRecordEdit`. */
const RecordEditor = ({ title, entity, collection, recordId, children }) => {
    const query = useRecordEdit({ entity, collection, recordId });
    return query.data ? (
        children(query.data)
    ) : (
        <Screen title={title}>
            <QueryView query={query} />
        </Screen>
    );
};

export default RecordEditor;
