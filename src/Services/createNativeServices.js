import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { version } from "../../package.json";
import { appState } from "./appState";
import { createStoreMap } from "./createStoreMap";
import DatePicker from "./DatePicker";
import { documentPicker } from "./documentPicker";
import { files } from "./files";
import { imagePicker } from "./imagePicker";
import { imageResizer } from "./imageResizer";
import { keychain } from "./keychain";
import { links } from "./links";
import { createLocation } from "./location";
import { createNetwork } from "./network";
import { pdf } from "./pdf";
import { permissions } from "./permissions";
import { createPollingPushService } from "./pollingPushService";
import { share } from "./share";
import { socket } from "./socket";

// Babel replaces these expressions with their values; see babel.config.js.
const SERVER_URL = process.env.AISLEMARK_SERVER_URL;
const MAPBOX_TOKEN = process.env.AISLEMARK_MAPBOX_TOKEN;

/** Creates the `services` object of docs/services.md. Call once per process. */
export const createNativeServices = () => ({
    config: {
        defaultServerUrl: SERVER_URL ?? "",
        allowsInsecureHttp: false,
        appVersion: version,
    },
    createStorage: createAsyncStorage,
    keychain,
    fetch,
    socket,
    push: createPollingPushService({
        createStorage: createAsyncStorage,
        permissions,
    }),
    network: createNetwork(),
    appState,
    links,
    location: createLocation(),
    permissions,
    imagePicker,
    imageResizer,
    files,
    share,
    documentPicker,
    pdf,
    StoreMap: MAPBOX_TOKEN ? createStoreMap(MAPBOX_TOKEN) : null,
    DatePicker,
});
