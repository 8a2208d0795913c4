import { useSessionState } from "../Queries/session";
import LaunchScreen from "../Screens/auth/LaunchScreen";
import { SIGNED_OUT_ROUTES } from "./accountRoutes";
import SignedInNavigator from "./SignedInNavigator";
import StackNavigator from "./StackNavigator";
import { usePendingLink } from "./usePendingLink";

const RootNavigator = () => {
    const session = useSessionState(state => state.session);
    const isSignedOut = useSessionState(state =>
        ["signedOut", "expired"].includes(state.status),
    );
    const pendingLink = usePendingLink();
    if (session) {
        return (
            <SignedInNavigator session={session} pendingLink={pendingLink} />
        );
    }
    return isSignedOut ? (
        <StackNavigator routes={SIGNED_OUT_ROUTES} />
    ) : (
        <LaunchScreen />
    );
};

export default RootNavigator;
