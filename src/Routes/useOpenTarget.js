import {
    NavigationContainerRefContext,
    StackActions,
} from "@react-navigation/native";
import { useContext } from "react";
import { useCurrentUser } from "../Queries/session";
import { getVisibleTabRoutes } from "./TabNavigator";

const isSameScreen = (route, { name, params = {} }) =>
    route?.name === name &&
    Object.entries(params).every(
        ([key, value]) => route.params?.[key] === value,
    );

/** Returns `openTarget({ name, params })`, which opens a tab or a stack screen from any screen. */
export const useOpenTarget = () => {
    const navigation = useContext(NavigationContainerRefContext);
    const user = useCurrentUser();

    return target => {
        const { name, params } = target;
        if (getVisibleTabRoutes(user).some(route => route.name === name)) {
            navigation.dispatch(
                StackActions.popTo("Tabs", { screen: name, params }),
            );
        } else if (!isSameScreen(navigation.getCurrentRoute(), target)) {
            // `navigate` would reuse an open screen, and its typed text, for another record.
            navigation.dispatch(StackActions.push(name, params));
        }
    };
};
