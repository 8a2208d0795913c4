import Notice from "../../Components/Notice";
import { useRequestPasswordCode } from "../../Queries/passwords";
import AuthEmailField from "./AuthEmailField";
import AuthLayout from "./AuthLayout";
import AuthLinks from "./AuthLinks";
import AuthSubmitButton from "./AuthSubmitButton";
import { useCredentialsForm } from "./useCredentialsForm";

const ForgotPasswordScreen = ({ navigation, route }) => {
    const requestPasswordCode = useRequestPasswordCode();
    const form = useCredentialsForm(
        { email: route.params.email },
        async ({ email }) => {
            await requestPasswordCode(email);
            navigation.replace("SetPassword", { email, isCodeRequested: true });
        },
    );
    return (
        <AuthLayout
            title="Forgot password?"
            subtitle="We'll e-mail you a code to reset it."
        >
            {form.errorMessage && (
                <Notice tone="error" message={form.errorMessage} />
            )}
            <AuthEmailField
                control={form.control}
                enterKeyHint="send"
                onSubmitEditing={form.submitForm}
            />
            <AuthSubmitButton
                label="Send code"
                isBusy={form.isSubmitting}
                onPress={form.submitForm}
            />
            <AuthLinks
                links={[
                    { label: "Back to sign in", onPress: navigation.goBack },
                ]}
            />
        </AuthLayout>
    );
};

export default ForgotPasswordScreen;
