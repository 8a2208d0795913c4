import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useCurrentUser } from "../Queries/session";
import TabBar from "./TabBar";
import { TAB_ROUTES } from "./tabRoutes";
import { isRoutePermitted, withModuleGuard } from "./withModuleGuard";

const MAX_TAB_COUNT = 5;
// These leave the tab bar, in this order, when the user's modules would exceed `MAX_TAB_COUNT`.
const OVERFLOW_TAB_NAMES = ["Review", "Insights"];

const Tabs = createBottomTabNavigator();
const GUARDED_TAB_ROUTES = TAB_ROUTES.map(withModuleGuard);

export const getVisibleTabRoutes = user => {
    const routes = GUARDED_TAB_ROUTES.filter(route =>
        isRoutePermitted(route, user),
    );
    const overflowNames = OVERFLOW_TAB_NAMES.filter(name =>
        routes.some(route => route.name === name),
    ).slice(0, Math.max(routes.length - MAX_TAB_COUNT, 0));
    return routes.filter(route => !overflowNames.includes(route.name));
};

/** Returns the tab routes that `user` does not see as tabs. The stack holds them under the same names. */
export const getHiddenTabRoutes = user => {
    const visibleRoutes = getVisibleTabRoutes(user);
    return GUARDED_TAB_ROUTES.filter(route => !visibleRoutes.includes(route));
};

const renderTabBar = props => <TabBar {...props} />;

const TabNavigator = () => {
    const user = useCurrentUser();
    return (
        <Tabs.Navigator
            tabBar={renderTabBar}
            screenOptions={{ headerShown: false }}
        >
            {getVisibleTabRoutes(user).map(
                ({ name, label, icon, component }) => (
                    <Tabs.Screen
                        key={name}
                        name={name}
                        component={component}
                        options={{ title: label, icon }}
                    />
                ),
            )}
        </Tabs.Navigator>
    );
};

export default TabNavigator;
