import { AppError } from "../Domain/AppError";

/**
 * Resolves up to `limit` temporary files `{ uri }` from `source`, "camera" or "gallery". Rejects
 * with the code `permission` when the user has denied access.
 */
export const pickImages = async (
    { permissions, imagePicker },
    source,
    limit,
) => {
    const status = await permissions.request(source);
    if (status !== "granted") {
        const code =
            status === "unavailable" ? "camera_unavailable" : "permission";
        throw new AppError(code, `The ${source} permission is ${status}.`);
    }
    return source === "camera"
        ? imagePicker.takePhoto()
        : imagePicker.pickPhotos({ limit });
};
