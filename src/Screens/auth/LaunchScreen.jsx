import { StyleSheet, View } from "react-native";
import Button from "../../Components/Button";
import Logo from "../../Components/Logo";
import Notice from "../../Components/Notice";
import { palette } from "../../Config/theme";
import { getErrorMessage } from "../../Domain/errorMessages";
import { useSessionController, useSessionState } from "../../Queries/session";
import AuthLayout from "./AuthLayout";

/** Continues the native launch screen until the cached session and its modules have loaded. */
const LaunchScreen = () => {
    const { restoreSession, signOut } = useSessionController();
    const restoreError = useSessionState(
        state => state.status === "restoreFailed" && state.restoreError,
    );
    if (restoreError) {
        return (
            <AuthLayout
                title="Aislemark"
                subtitle="Couldn't open your saved work. Nothing has been deleted."
            >
                <Notice tone="error" message={getErrorMessage(restoreError)} />
                <Button label="Try again" onPress={restoreSession} />
                <Button
                    variant="text"
                    label="Sign in again"
                    onPress={signOut}
                />
            </AuthLayout>
        );
    }
    return (
        <View
            accessible
            role="progressbar"
            aria-label="Opening Aislemark"
            style={styles.screen}
        >
            <Logo size={120} />
        </View>
    );
};

const styles = StyleSheet.create({
    screen: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: palette.primary,
    },
});

export default LaunchScreen;
