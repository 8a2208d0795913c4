import { createCodedError } from "./createCodedError";

// A valid 8×6 JPEG, so that the real server accepts it too.
const MINIMAL_JPEG = Buffer.from(
    "/9j/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAGAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAA//EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKABBP/Z",
    "base64",
);

/** Creates an `imagePicker` service that returns one photo unless `setNextResult` was called. */
export const createFakeImagePicker = ({ files }) => {
    let nextResult = {};

    const pickPhotos = async ({ limit }) => {
        const {
            photoCount = 1,
            content = MINIMAL_JPEG,
            errorCode,
        } = nextResult;
        nextResult = {};
        if (errorCode) {
            throw createCodedError(errorCode);
        }
        return Array.from({ length: Math.min(photoCount, limit) }, () => ({
            uri: files.addTemporaryFile("photo.jpg", content),
        }));
    };

    return {
        takePhoto: () => pickPhotos({ limit: 1 }),
        pickPhotos,

        /** Takes `{ photoCount?, content? }` or `{ errorCode }`. A `photoCount` of 0 cancels. */
        setNextResult: result => {
            nextResult = result;
        },
    };
};
