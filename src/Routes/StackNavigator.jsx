import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import ConfirmProvider from "../Components/overlays/ConfirmProvider";
import { palette } from "../Config/theme";

const Stack = createNativeStackNavigator();
const NAVIGATION_THEME = {
    ...DefaultTheme,
    colors: {
        ...DefaultTheme.colors,
        primary: palette.primary,
        background: palette.background,
    },
};

/** A navigation container over `routes`. `children` render above its screens and can navigate. */
const StackNavigator = ({ routes, onStateChange, children }) => (
    <NavigationContainer theme={NAVIGATION_THEME} onStateChange={onStateChange}>
        <ConfirmProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                {routes.map(({ name, component }) => (
                    <Stack.Screen
                        key={name}
                        name={name}
                        component={component}
                    />
                ))}
            </Stack.Navigator>
            {children}
        </ConfirmProvider>
    </NavigationContainer>
);

export default StackNavigator;
