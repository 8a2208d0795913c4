import { createCodedError } from "../../fakes/createCodedError";
import PhotoChooser from "../phone/PhotoChooser";
import { showSystemDialog } from "../phone/showSystemDialog";

export const createPreviewImagePicker = ({ files, permissions }) => {
    const choosePhotos = async ({ permission, title, limit }) => {
        if ((await permissions.check(permission)) !== "granted") {
            throw createCodedError("permission");
        }
        const blobs = await showSystemDialog(title, PhotoChooser, { limit });
        return (blobs ?? []).map(blob => ({
            uri: files.addTemporaryFile("photo.jpg", blob),
        }));
    };
    return {
        takePhoto: () =>
            choosePhotos({ permission: "camera", title: "Camera", limit: 1 }),
        pickPhotos: ({ limit }) =>
            choosePhotos({ permission: "gallery", title: "Gallery", limit }),
    };
};
