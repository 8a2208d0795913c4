import { AppError } from "../Domain/AppError";

const MAX_PHOTO_BYTES = 500_000;
// Quality is lowered first, because small print in a photo needs the pixels.
const ENCODINGS = [
    { maxEdgePx: 1600, quality: 70 },
    { maxEdgePx: 1600, quality: 60 },
    { maxEdgePx: 1600, quality: 50 },
    { maxEdgePx: 1360, quality: 50 },
    { maxEdgePx: 1120, quality: 50 },
    { maxEdgePx: 880, quality: 50 },
    { maxEdgePx: 560, quality: 50 },
];

/** Resolves a temporary JPEG `{ uri, width, height, bytes }` of the image at `uri`. */
export const compressPhoto = async ({ imageResizer, files }, uri) => {
    for (const encoding of ENCODINGS) {
        const image = await imageResizer
            .resizeImage({ uri, ...encoding })
            .catch(cause => {
                throw new AppError(
                    "photo_unreadable",
                    `Resizing ${uri} failed: ${cause.message}`,
                    { cause },
                );
            });
        if (image.bytes <= MAX_PHOTO_BYTES) {
            return image;
        }
        await files.removeTemporaryFile(image.uri);
    }
    throw new AppError(
        "photo_unreadable",
        `${uri} exceeds ${MAX_PHOTO_BYTES} bytes at every encoding.`,
    );
};
