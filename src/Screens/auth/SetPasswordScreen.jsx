import { useState } from "react";
import ControlledField from "../../Components/forms/ControlledField";
import TextField from "../../Components/forms/TextField";
import Notice from "../../Components/Notice";
import { useSnackbar } from "../../Components/overlays/SnackbarProvider";
import {
    parsePasswordCode,
    validatePasswordCode,
} from "../../Domain/users/passwords";
import { useRequestPasswordCode } from "../../Queries/passwords";
import { useSessionController } from "../../Queries/session";
import AuthEmailField from "./AuthEmailField";
import AuthLayout from "./AuthLayout";
import AuthLinks from "./AuthLinks";
import AuthSubmitButton from "./AuthSubmitButton";
import NewPasswordField from "./NewPasswordField";
import { useCredentialsForm } from "./useCredentialsForm";

/** Accepts an invitation or completes a password reset, and signs the user in. */
const SetPasswordScreen = ({ navigation, route }) => {
    const { signInWithCode } = useSessionController();
    const requestPasswordCode = useRequestPasswordCode();
    const showSnackbar = useSnackbar();
    const [isCodeRequested, setIsCodeRequested] = useState(
        route.params.isCodeRequested,
    );
    const form = useCredentialsForm(
        { email: route.params.email, code: "", newPassword: "" },
        values =>
            signInWithCode({ ...values, code: parsePasswordCode(values.code) }),
    );

    const requestNewCode = async () => {
        if (await form.trigger("email", { shouldFocus: true })) {
            await requestPasswordCode(form.getValues("email"));
            form.resetField("code");
            setIsCodeRequested(true);
            showSnackbar("Check your e-mail for a new code");
        }
    };

    return (
        <AuthLayout
            title="Set a password"
            subtitle={
                isCodeRequested
                    ? "If this e-mail has an account, a code is on its way."
                    : "Enter the code from your invitation or reset e-mail."
            }
        >
            {form.errorMessage && (
                <Notice tone="error" message={form.errorMessage} />
            )}
            <AuthEmailField
                control={form.control}
                onSubmitEditing={() => form.setFocus("code")}
            />
            <ControlledField
                component={TextField}
                control={form.control}
                name="code"
                label="Code"
                validate={validatePasswordCode}
                isPill
                icon="key-outline"
                inputMode="numeric"
                autoComplete="one-time-code"
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus("newPassword")}
            />
            <NewPasswordField
                control={form.control}
                isPill
                icon="lock-outline"
                onSubmitEditing={form.submitForm}
            />
            <AuthSubmitButton
                label="Save and sign in"
                isBusy={form.isSubmitting}
                onPress={form.submitForm}
            />
            <AuthLinks
                links={[
                    { label: "Send a new code", onPress: requestNewCode },
                    { label: "Back to sign in", onPress: navigation.goBack },
                ]}
            />
        </AuthLayout>
    );
};

export default SetPasswordScreen;
