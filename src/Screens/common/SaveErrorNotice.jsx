import { useStore } from "zustand";
import Notice from "../../Components/Notice";
import { getErrorMessage } from "../../Domain/errorMessages";

/** Shows the failed write of `editor`, a store with a draft slice. */
const SaveErrorNotice = ({ editor }) => {
    const saveError = useStore(editor, state => state.saveError);
    return (
        saveError && (
            <Notice
                tone="error"
                message={getErrorMessage(saveError)}
                action={{
                    label: "Save again",
                    onPress: editor.getState().saveDraft,
                }}
            />
        )
    );
};

export default SaveErrorNotice;
