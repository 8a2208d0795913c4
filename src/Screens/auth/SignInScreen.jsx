import { useState } from "react";
import { StyleSheet, Text } from "react-native";
import Divider from "../../Components/Divider";
import ControlledField from "../../Components/forms/ControlledField";
import PasswordField from "../../Components/forms/PasswordField";
import Notice from "../../Components/Notice";
import Touchable from "../../Components/Touchable";
import {
    fontFamilies,
    MIN_TOUCH_SIZE,
    palette,
    space,
    textStyles,
} from "../../Config/theme";
import { formatServerUrl } from "../../Domain/serverUrl";
import { validateCurrentPassword } from "../../Domain/users/passwords";
import { useSessionController, useSessionState } from "../../Queries/session";
import AuthEmailField from "./AuthEmailField";
import AuthLayout from "./AuthLayout";
import AuthLinks from "./AuthLinks";
import AuthSubmitButton from "./AuthSubmitButton";
import ServerAddressSheet from "./ServerAddressSheet";
import { useCredentialsForm } from "./useCredentialsForm";

const SignInScreen = ({ navigation }) => {
    const { signIn } = useSessionController();
    const serverUrl = useSessionState(state => state.serverUrl);
    const expiredEmail = useSessionState(state =>
        state.status === "expired" ? state.user.email : "",
    );
    const [isServerSheetOpen, setIsServerSheetOpen] = useState(false);
    const form = useCredentialsForm(
        { email: expiredEmail, password: "" },
        async credentials =>
            serverUrl ? signIn(credentials) : setIsServerSheetOpen(true),
    );

    const openScreen = routeName =>
        serverUrl
            ? navigation.navigate(routeName, { email: form.getValues("email") })
            : setIsServerSheetOpen(true);

    return (
        <AuthLayout
            title="Aislemark"
            subtitle="Store audits, with or without signal"
        >
            {form.errorMessage && (
                <Notice tone="error" message={form.errorMessage} />
            )}
            {Boolean(expiredEmail) && !form.errorMessage && (
                <Notice message="Your session has ended. Sign in again to carry on. Your work is saved on this phone." />
            )}
            <AuthEmailField
                control={form.control}
                onSubmitEditing={() => form.setFocus("password")}
            />
            <ControlledField
                component={PasswordField}
                control={form.control}
                name="password"
                label="Password"
                validate={validateCurrentPassword}
                isPill
                icon="lock-outline"
                autoComplete="current-password"
                enterKeyHint="go"
                onSubmitEditing={form.submitForm}
            />
            <AuthSubmitButton
                label="Sign in"
                isBusy={form.isSubmitting}
                onPress={form.submitForm}
            />
            <AuthLinks
                links={[
                    {
                        label: "Forgot password?",
                        onPress: () => openScreen("ForgotPassword"),
                    },
                    {
                        label: "I have a code",
                        onPress: () => openScreen("SetPassword"),
                    },
                ]}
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
