import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { version } from "../../../package.json";
import { createPollingPushService } from "../../../src/Services/pollingPushService";
import { socket } from "../../../src/Services/socket";
import { createFakeAppState } from "../../fakes/fakeAppState";
import FakeDatePicker from "../../fakes/FakeDatePicker";
import { createFakeFetch } from "../../fakes/fakeFetch";
import { createFakeKeychain } from "../../fakes/fakeKeychain";
import { createFakeLinks } from "../../fakes/fakeLinks";
import { createFakeLocation } from "../../fakes/fakeLocation";
import { createFakeNetwork } from "../../fakes/fakeNetwork";
import { createFakePermissions } from "../../fakes/fakePermissions";
import { createFakeStoreMap } from "../../fakes/fakeStoreMap";
import { PERMISSION_NAMES, useDeviceSettings } from "../deviceSettings";
import PermissionSettings from "../phone/PermissionSettings";
import { showSystemDialog } from "../phone/showSystemDialog";
import { applyDeviceSettings } from "./applyDeviceSettings";
import {
    createPreviewDocumentPicker,
    createPreviewPdf,
    createPreviewShare,
} from "./previewDocuments";
import { fetchWithFaults } from "./previewFetch";
import { createPreviewFiles } from "./previewFiles";
import { createPreviewImagePicker } from "./previewImagePicker";
import { createPreviewImageResizer } from "./previewImageResizer";

export const keychainStorage = createAsyncStorage("preview-keychain");

const subscribeToDevice = services => {
    applyDeviceSettings(services, useDeviceSettings.getState());
    useDeviceSettings.subscribe((settings, previousSettings) => {
        applyDeviceSettings(services, settings);
        // On a phone, the user leaves the app to change a permission.
        if (
            PERMISSION_NAMES.some(
                name => settings[name] !== previousSettings[name],
            )
        ) {
            services.appState.setActive(false);
            services.appState.setActive(true);
        }
    });
    document.addEventListener("visibilitychange", () =>
        services.appState.setActive(!document.hidden),
    );
};

/** Creates the `services` of a phone that is simulated in the browser and survives a reload. */
export const createPreviewServices = () => {
    const network = createFakeNetwork();
    const fetch = createFakeFetch({ network, fetch: fetchWithFaults });
    const files = createPreviewFiles({
        storage: createAsyncStorage("preview-files"),
        fetch,
    });
    const permissions = {
        ...createFakePermissions(),
        openSettings: async () => {
            showSystemDialog("App permissions", PermissionSettings);
        },
    };
    const hasMapToken = useDeviceSettings.getState().map !== "noToken";
    const services = {
        config: {
            defaultServerUrl: window.location.origin,
            allowsInsecureHttp: true,
            appVersion: version,
        },
        createStorage: createAsyncStorage,
        keychain: createFakeKeychain(keychainStorage),
        fetch,
        socket,
        push: createPollingPushService({
            createStorage: createAsyncStorage,
            permissions,
        }),
        network,
        appState: createFakeAppState(),
        links: createFakeLinks(),
        location: createFakeLocation(),
        permissions,
        imagePicker: createPreviewImagePicker({ files, permissions }),
        imageResizer: createPreviewImageResizer({ files }),
        files,
        share: createPreviewShare({ files }),
        documentPicker: createPreviewDocumentPicker({ files }),
        pdf: createPreviewPdf({ files }),
        StoreMap: hasMapToken ? createFakeStoreMap() : null,
        DatePicker: FakeDatePicker,
    };
    subscribeToDevice(services);
    return services;
};
