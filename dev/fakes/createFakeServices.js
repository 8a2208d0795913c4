import { createFakeAppState } from "./fakeAppState";
import FakeDatePicker from "./FakeDatePicker";
import { createFakeDocumentPicker } from "./fakeDocumentPicker";
import { createFakeFetch } from "./fakeFetch";
import { createFakeFiles } from "./fakeFiles";
import { createFakeImagePicker } from "./fakeImagePicker";
import { createFakeImageResizer } from "./fakeImageResizer";
import { createFakeKeychain } from "./fakeKeychain";
import { createFakeLinks } from "./fakeLinks";
import { createFakeLocation } from "./fakeLocation";
import { createFakeNetwork } from "./fakeNetwork";
import { createFakePdf } from "./fakePdf";
import { createFakePermissions } from "./fakePermissions";
import { createFakePushService } from "./fakePushService";
import { createFakeShare } from "./fakeShare";
import { createFakeSocket } from "./fakeSocket";
import { createFakeStorageFactory } from "./fakeStorage";
import { createFakeStoreMap } from "./fakeStoreMap";

/**
 * Creates the `services` of one in-memory phone, for Jest. Passing the same object to a new `App`
 * or session simulates a restart.
 *
 * Each override replaces the service of that name, except `fetch`, which is the server: the
 * service calls it only while the fake network is connected.
 */
export const createFakeServices = ({
    fetch: serverFetch,
    ...overrides
} = {}) => {
    const network = overrides.network ?? createFakeNetwork();
    const fetch = createFakeFetch({ network, fetch: serverFetch });
    const files = overrides.files ?? createFakeFiles({ fetch });
    return {
        config: {
            defaultServerUrl: "https://aislemark.test",
            allowsInsecureHttp: false,
            appVersion: "1.0.0",
        },
        createStorage: createFakeStorageFactory(),
        keychain: createFakeKeychain(createFakeStorageFactory()("keychain")),
        fetch,
        socket: createFakeSocket(),
        push: createFakePushService(),
        network,
        appState: createFakeAppState(),
        links: createFakeLinks(),
        location: createFakeLocation(),
        permissions: createFakePermissions(),
        imagePicker: createFakeImagePicker({ files }),
        imageResizer: createFakeImageResizer({ files }),
        files,
        share: createFakeShare({ files }),
        documentPicker: createFakeDocumentPicker({ files }),
        pdf: createFakePdf({ files }),
        StoreMap: createFakeStoreMap(),
        DatePicker: FakeDatePicker,
        ...overrides,
    };
};
