import { assertAccepted } from "./apiErrors";

const uploadPhoto = async ({ request, state, user }) => {
    const form = await request.formData();
    const id = form.get("id");
    if (!state.photoFilesById.has(id)) {
        state.photoFilesById.set(id, form.get("file"));
        state.uploaderIdsByPhotoId.set(id, user.id);
    }
    assertAccepted(
        state.uploaderIdsByPhotoId.get(id) === user.id,
        409,
        "already_exists",
    );
    return { remoteKey: `${id}.jpg` };
};

const downloadPhoto = ({ params, state }) => {
    assertAccepted(state.photoFilesById.has(params.photoId), 404, "not_found");
    return new Response(state.photoFilesById.get(params.photoId));
};

export const PHOTO_ROUTES = [
    { method: "POST", pattern: /^\/photos$/, handleRequest: uploadPhoto },
    {
        method: "GET",
        pattern: /^\/photos\/(?<photoId>[^/]+)$/,
        handleRequest: downloadPhoto,
    },
];
