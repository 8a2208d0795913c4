import { useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, Text } from "react-native";
import Button from "../../Components/Button";
import Divider from "../../Components/Divider";
import ControlledField from "../../Components/forms/ControlledField";
import EmailField from "../../Components/forms/EmailField";
import PasswordField from "../../Components/forms/PasswordField";
import Notice from "../../Components/Notice";
import Touchable from "../../Components/Touchable";
import {
    fontFamilies,
    MIN_TOUCH_SIZE,
    palette,
    radii,
    space,
    textStyles,
} from "../../Config/theme";
import { getErrorMessage } from "../../Domain/errorMessages";
import { formatServerUrl } from "../../Domain/serverUrl";
import { validateEmail } from "../../Domain/validation";
import { useSessionController, useSessionState } from "../../Queries/session";
import AuthLayout from "./AuthLayout";
import ServerAddressSheet from "./ServerAddressSheet";

const validatePassword = password =>
    password ? undefined : "Enter your password.";

const SignInScreen = () => {
    const { signIn } = useSessionController();
    const serverUrl = useSessionState(state => state.serverUrl);
    const expiredEmail = useSessionState(state =>
        state.status === "expired" ? state.user.email : "",
    );
    const [isServerSheetOpen, setIsServerSheetOpen] = useState(false);
    const { control, formState, handleSubmit, setError, setFocus } = useForm({
        defaultValues: { email: expiredEmail, password: "" },
    });

    const submitCredentials = handleSubmit(async credentials => {
        if (!serverUrl) {
            setIsServerSheetOpen(true);
            return;
        }
        await signIn(credentials).catch(error =>
            setError("root", { message: getErrorMessage(error) }),
        );
    });

    const signInError = formState.errors.root;
    return (
        <AuthLayout
            title="Aislemark"
            subtitle="Store audits, with or without signal"
        >
            {signInError && (
                <Notice tone="error" message={signInError.message} />
            )}
            {Boolean(expiredEmail) && !signInError && (
                <Notice message="Your session has ended. Sign in again to carry on. Your work is saved on this phone." />
            )}
            <ControlledField
                component={EmailField}
                control={control}
                name="email"
                validate={validateEmail}
                isPill
                icon="email-outline"
                enterKeyHint="next"
                onSubmitEditing={() => setFocus("password")}
            />
            <ControlledField
                component={PasswordField}
                control={control}
                name="password"
                label="Password"
                validate={validatePassword}
                isPill
                icon="lock-outline"
                autoComplete="current-password"
                enterKeyHint="go"
                onSubmitEditing={
                    formState.isSubmitting ? undefined : submitCredentials
                }
            />
            <Button
                label="Sign in"
                isBusy={formState.isSubmitting}
                onPress={submitCredentials}
                style={styles.submitButton}
            />
            <Divider />
            <Touchable
                onPress={() => setIsServerSheetOpen(true)}
                style={styles.serverButton}
            >
                <Text style={styles.serverText}>
                    {`Server: ${formatServerUrl(serverUrl) || "not set"} · `}
                    <Text style={styles.serverLink}>Change</Text>
                </Text>
            </Touchable>
            {isServerSheetOpen && (
                <ServerAddressSheet
                    onClose={() => setIsServerSheetOpen(false)}
                />
            )}
        </AuthLayout>
    );
};

const styles = StyleSheet.create({
    submitButton: { minHeight: 54, borderRadius: radii.round },
    serverButton: {
        minHeight: MIN_TOUCH_SIZE,
        justifyContent: "center",
        marginTop: -space.lg,
        marginBottom: -space.sm,
    },
    serverText: { ...textStyles.caption, textAlign: "center" },
    serverLink: { fontFamily: fontFamilies.medium, color: palette.link },
});

export default SignInScreen;
