import { readBlob } from "./previewFiles";

export const createPreviewImageResizer = ({ files }) => ({
    resizeImage: async ({ uri, maxEdgePx, quality }) => {
        const bitmap = await createImageBitmap(await readBlob(uri));
        const scale = Math.min(
            1,
            maxEdgePx / Math.max(bitmap.width, bitmap.height),
        );
        const width = Math.round(bitmap.width * scale);
        const height = Math.round(bitmap.height * scale);

        const canvas = new OffscreenCanvas(width, height);
        const context = canvas.getContext("2d");
        context.imageSmoothingQuality = "high";
        context.drawImage(bitmap, 0, 0, width, height);
        bitmap.close();

        const blob = await canvas.convertToBlob({
            type: "image/jpeg",
            quality: quality / 100,
        });
        return {
            uri: files.addTemporaryFile("resized.jpg", blob),
            width,
            height,
            bytes: blob.size,
        };
    },
});
