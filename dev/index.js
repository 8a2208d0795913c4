// The entry point of debug builds; release builds use ../index.js.
import "react-native-get-random-values";
import {
    Alert,
    AppRegistry,
    DevSettings,
    TurboModuleRegistry,
} from "react-native";
import { name as appName } from "../app.json";
import App from "../src/App";
import { createNativeServices } from "../src/Services/createNativeServices";
import { createDebugConfig } from "./phone/createDebugConfig";
import { createSwitchableLocation } from "./phone/createSwitchableLocation";

const nativeServices = createNativeServices();
const { scriptURL } =
    TurboModuleRegistry.getEnforcing("SourceCode").getConstants();
const location = createSwitchableLocation(nativeServices.location);

const services = {
    ...nativeServices,
    config: createDebugConfig(nativeServices.config, scriptURL),
    location,
};

DevSettings.addMenuItem("Toggle fake position", () => {
    if (location.toggleFakePosition()) {
        Alert.alert("Fake position on", "Check-in places you at the store.");
    } else {
        Alert.alert(
            "Fake position off",
            "Check-in uses this phone's position.",
        );
    }
});

const Root = () => (
    <App services={services} onStoreFocus={location.setStoreCoordinates} />
);

AppRegistry.registerComponent(appName, () => Root);
