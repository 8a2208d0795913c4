import { useEffect, useMemo } from "react";
import { StatusBar } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
    initialWindowMetrics,
    SafeAreaProvider,
} from "react-native-safe-area-context";
import SnackbarProvider from "./Components/overlays/SnackbarProvider";
import { SessionControllerContext } from "./Queries/session";
import RootNavigator from "./Routes/RootNavigator";
import { StoreFocusContext } from "./Screens/common/StoreFocusContext";
import { ServicesContext } from "./Services/ServicesContext";
import { createSessionController } from "./Session/sessionController";

/** docs/services.md describes `services`. */
const App = ({
    services,
    initialSafeAreaMetrics = initialWindowMetrics,
    onStoreFocus,
}) => {
    const sessionController = useMemo(
        () => createSessionController(services),
        [services],
    );
    useEffect(() => {
        sessionController.restoreSession();
        return () => {
            sessionController.suspendSession();
        };
    }, [sessionController]);

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialSafeAreaMetrics}>
                <StatusBar barStyle="light-content" />
                <ServicesContext value={services}>
                    <SessionControllerContext value={sessionController}>
                        <StoreFocusContext value={onStoreFocus}>
                            <SnackbarProvider>
                                <RootNavigator />
                            </SnackbarProvider>
                        </StoreFocusContext>
                    </SessionControllerContext>
                </ServicesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

export default App;
