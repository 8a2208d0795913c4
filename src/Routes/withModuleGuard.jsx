import Screen from "../Components/Screen";
import ErrorBoundary from "../Components/states/ErrorBoundary";
import NotPermittedState from "../Components/states/NotPermittedState";
import { hasModule } from "../Domain/access";
import { useSessionState } from "../Queries/session";

export const isRoutePermitted = ({ modules }, user) =>
    !modules || hasModule(user, ...modules);

/** Returns `route` with a component that renders only for a user with one of its `modules`. */
export const withModuleGuard = route => {
    const GuardedScreen = props => {
        const isPermitted = useSessionState(state =>
            isRoutePermitted(route, state.user),
        );
        return isPermitted ? (
            <ErrorBoundary>
                <route.component {...props} />
            </ErrorBoundary>
        ) : (
            <Screen title="Aislemark">
                <NotPermittedState />
            </Screen>
        );
    };
    return { ...route, component: GuardedScreen };
};
