import { useForm } from "react-hook-form";
import { useGuardedPress } from "../../Components/useGuardedPress";
import { getErrorMessage } from "../../Domain/errorMessages";

const FIELD_NAMES_BY_ERROR_CODE = {
    invalid_code: "code",
    wrong_password: "currentPassword",
};

/**
 * A form that `sendValues(values)` sends straight to the server. A rejection is shown at the field
 * that it concerns, or else returned as `errorMessage`.
 */
export const useCredentialsForm = (defaultValues, sendValues) => {
    const form = useForm({ defaultValues });
    const showError = error =>
        form.setError(FIELD_NAMES_BY_ERROR_CODE[error.code] ?? "root", {
            message: getErrorMessage(error),
        });
    const [submitForm, isSubmitting] = useGuardedPress(
        form.handleSubmit(values => sendValues(values).catch(showError)),
    );
    return {
        ...form,
        submitForm,
        isSubmitting,
        errorMessage: form.formState.errors.root?.message,
    };
};
