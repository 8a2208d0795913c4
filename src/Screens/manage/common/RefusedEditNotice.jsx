import { useNavigation } from "@react-navigation/native";
import {
    CONFIRMED_GO_BACK_ACTION,
    useConfirmDiscard,
} from "../../../Components/forms/useUnsavedChangesPrompt";
import Notice from "../../../Components/Notice";
import { getErrorMessage } from "../../../Domain/errorMessages";

const describeConflict = ({ record, values }, describeValues) => {
    const enteredTexts = describeValues(values);
    const differences = Object.entries(describeValues(record ?? values))
        .filter(([label, text]) => text !== enteredTexts[label])
        .map(([label, text]) => `• ${label}: ${text || "none"}`);
    return [
        ...(differences.length > 0
            ? ["Their version has:", ...differences]
            : []),
        "What you entered is below. Save to replace their version, or discard yours.",
    ].join("\n");
};

/**
 * Says why the form of `edit` has reopened with unsaved input. `describeValues(values)` returns
 * `{ label: text }`, from which a conflict lists where the other user's version differs.
 */
const RefusedEditNotice = ({ edit, describeValues = () => ({}) }) => {
    const navigation = useNavigation();
    const confirmDiscard = useConfirmDiscard();
    if (!edit.refusedItem) {
        return null;
    }

    const discardEdit = async () => {
        if (await confirmDiscard()) {
            await edit.discardRefusedEdit();
            navigation.dispatch(CONFIRMED_GO_BACK_ACTION);
        }
    };

    const { lastError } = edit.refusedItem;
    const isConflict = lastError.code === "edit_conflict";
    return (
        <Notice
            tone={isConflict ? "warning" : "error"}
            title={
                isConflict
                    ? "Someone else changed this first"
                    : "This wasn't saved"
            }
            message={
                isConflict
                    ? describeConflict(edit, describeValues)
                    : getErrorMessage(lastError)
            }
            action={{ label: "Discard my changes", onPress: discardEdit }}
        />
    );
};

export default RefusedEditNotice;
