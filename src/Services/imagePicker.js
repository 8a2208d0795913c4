import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { createAdapterError } from "./createAdapterError";

// The library resolves on failure and on cancellation too.
const readPhotos = ({ errorCode, errorMessage, assets = [] }) => {
    if (errorCode) {
        throw createAdapterError(
            errorCode,
            errorMessage ??
                `Image picker failed with errorCode "${errorCode}".`,
        );
    }
    return assets.map(({ uri }) => ({ uri }));
};

export const imagePicker = {
    async takePhoto() {
        return readPhotos(
            await launchCamera({ mediaType: "photo", cameraType: "back" }),
        );
    },

    async pickPhotos({ limit }) {
        const response = await launchImageLibrary({
            mediaType: "photo",
            selectionLimit: limit,
        });
        // Without the system photo picker, Android ignores `selectionLimit`.
        return readPhotos(response).slice(0, limit);
    },
};
