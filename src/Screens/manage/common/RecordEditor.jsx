import QueryFallbackScreen from "../../../Components/states/QueryFallbackScreen";
import { useRecordEdit } from "../../../Queries/recordEdits";

/** Renders the form screen `children(edit)` once its record has loaded; see `useRecordEdit`. */
const RecordEditor = ({ title, children, ...editOptions }) => {
    const query = useRecordEdit(editOptions);
    return query.data ? (
        children(query.data)
    ) : (
        <QueryFallbackScreen title={title} query={query} />
    );
};

export default RecordEditor;
