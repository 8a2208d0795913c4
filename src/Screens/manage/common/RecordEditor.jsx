import Screen from "../../../Components/Screen";
import QueryView from "../../../Components/states/QueryView";
import { useRecordEdit } from "../../../Queries/recordEdits";

/** Renders the form screen `children(edit)` once its record has loaded; see `useRecordEdit`. */
const RecordEditor = ({ title, children, ...editOptions }) => {
    const query = useRecordEdit(editOptions);
    return query.data ? (
        children(query.data)
    ) : (
        <Screen title={title}>
            <QueryView query={query} />
        </Screen>
    );
};

export default RecordEditor;
