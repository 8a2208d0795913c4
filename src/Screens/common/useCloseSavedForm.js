import { useNavigation } from "@react-navigation/native";
import { useUnsavedChangesPrompt } from "../../Components/forms/useUnsavedChangesPrompt";
import { useSnackbar } from "../../Components/overlays/SnackbarProvider";

/**
 * Guards a form's unsaved changes, and returns `closeSavedForm(message, nextRoute?)` for after a save.
 * `nextRoute`, a `{ name, params }`, replaces the form; without it the previous screen is shown.
 * `onClose` is passed to `useUnsavedChangesPrompt`.
 */
export const useCloseSavedForm = (hasUnsavedChanges, onClose) => {
    const navigation = useNavigation();
    const showSnackbar = useSnackbar();
    const markSaved = useUnsavedChangesPrompt(hasUnsavedChanges, onClose);
    return (message, nextRoute) => {
        markSaved();
        showSnackbar(message);
        if (nextRoute) {
            navigation.replace(nextRoute.name, nextRoute.params);
        } else {
            navigation.goBack();
        }
    };
};
