import { useNavigation } from "@react-navigation/native";
import { useUnsavedChangesPrompt } from "../../Components/forms/useUnsavedChangesPrompt";
import { useSnackbar } from "../../Components/overlays/SnackbarProvider";

/** Guards a form's unsaved changes, and returns `closeSavedForm(message)` for after a save. */
export const useCloseSavedForm = (hasUnsavedChanges, onClose) => {
    const navigation = useNavigation();
    const showSnackbar = useSnackbar();
    const markSaved = useUnsavedChangesPrompt(hasUnsavedChanges, onClose);
    return message => {
        markSaved();
        showSnackbar(message);
        navigation.goBack();
    };
};
