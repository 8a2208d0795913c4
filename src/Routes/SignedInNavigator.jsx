import { QueryClientProvider } from "@tanstack/react-query";
import { ScreenBannerContext } from "../Components/Screen";
import { refetchInvalidatedQueries } from "../Queries/screenFocus";
import { SessionContext, useCurrentUser } from "../Queries/session";
import StatusBanner from "../Screens/common/StatusBanner";
import SyncFailureAnnouncer from "../Screens/sync/SyncFailureAnnouncer";
import DeepLinkHandler from "./DeepLinkHandler";
import StackNavigator from "./StackNavigator";
import { STACK_ROUTES } from "./stackRoutes";
import TabNavigator, { getHiddenTabRoutes } from "./TabNavigator";
import { withModuleGuard } from "./withModuleGuard";

const ROUTES = [
    { name: "Tabs", component: TabNavigator },
    ...STACK_ROUTES.map(withModuleGuard),
];
const STATUS_BANNER = <StatusBanner />;

const SignedInNavigator = ({ session, pendingLink }) => {
    const user = useCurrentUser();
    return (
        <SessionContext value={session}>
            <QueryClientProvider client={session.queryClient}>
                <ScreenBannerContext value={STATUS_BANNER}>
                    <StackNavigator
                        routes={[...ROUTES, ...getHiddenTabRoutes(user)]}
                        onStateChange={() =>
                            refetchInvalidatedQueries(session.queryClient)
                        }
                    >
                        <DeepLinkHandler pendingLink={pendingLink} />
                        <SyncFailureAnnouncer />
                    </StackNavigator>
                </ScreenBannerContext>
            </QueryClientProvider>
        </SessionContext>
    );
};

export default SignedInNavigator;
