// Import before an entry point. Only the native modules are mocked, as on a new installation, so
// the JavaScript of the adapters and their libraries runs.
import { render } from "@testing-library/react-native";
import { AppRegistry, NativeModules } from "react-native";
import { name as appName } from "../../app.json";
import { settleApp } from "./renderApp";

// Mapbox reads several native modules at import. The map's own test covers its use.
jest.mock("@rnmapbox/maps", () => ({}));
jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
);

const createNativeModule = (methods, constants = {}) => ({
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getConstants: () => constants,
    ...methods,
});

Object.assign(NativeModules, {
    DevSettings: createNativeModule({ addMenuItem: jest.fn() }),
    HtmlToPdf: createNativeModule(),
    ReactNativeFs: createNativeModule(),
    RNAsyncStorage: createNativeModule({
        getValues: async () => [],
        setValues: async (databaseName, entries) => entries,
    }),
    RNCDatePicker: createNativeModule(),
    RNCGeolocation: createNativeModule({ setConfiguration: jest.fn() }),
    RNCMaterialDatePicker: createNativeModule(),
    RNCMaterialTimePicker: createNativeModule(),
    RNCNetInfo: createNativeModule({ configure: jest.fn() }),
    RNCTimePicker: createNativeModule(),
    RNDocumentPicker: createNativeModule(),
    RNKeychainManager: createNativeModule({
        resetGenericPasswordForOptions: async () => true,
    }),
    RNPermissions: createNativeModule(),
    RNShare: createNativeModule(),
});
NativeModules.SourceCode.getConstants = () => ({
    scriptURL: "http://metro.test:8081/dev/index.bundle",
});

const registerComponent = jest.spyOn(AppRegistry, "registerComponent");

export const renderRegisteredApp = async () => {
    const Root = new Map(registerComponent.mock.calls).get(appName)();
    render(<Root />);
    await settleApp();
};
