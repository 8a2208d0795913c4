import { useState } from "react";
import ActionSheet from "../../../Components/overlays/ActionSheet";
import { useConfirm } from "../../../Components/overlays/ConfirmProvider";
import { useCapturePhotos } from "../../../Queries/photos";
import { useServices } from "../../../Services/ServicesContext";

const SOURCES = [
    {
        source: "camera",
        icon: "camera-outline",
        label: "Take photo",
        deniedTitle: "Camera access is off",
        deniedMessage:
            "Aislemark uses the camera for photos of what you find in the store. Allow it in Settings, or choose a photo from the gallery.",
    },
    {
        source: "gallery",
        icon: "image-multiple-outline",
        label: "Choose from gallery",
        deniedTitle: "Photo access is off",
        deniedMessage:
            "Aislemark opens your gallery so that you can attach a photo as evidence. Allow it in Settings, or take a new photo.",
    },
];

/**
 * Adds up to `limit` photos to `owner`, a `{ collection, id }`, awaiting `onPhotoAdded(photoId)` for
 * each. `onImportStart()` returns a function that is called when the import ends, even after an unmount.
 * Returns `openPicker`, `isAdding`, and the `sheet` element for the caller to render.
 */
export const usePhotoPicker = ({
    owner,
    limit,
    onImportStart,
    onPhotoAdded,
}) => {
    const { permissions } = useServices();
    const capturePhotos = useCapturePhotos();
    const requestConfirmation = useConfirm();
    const [isOpen, setIsOpen] = useState(false);
    const [isAdding, setIsAdding] = useState(false);

    const showPermissionPrompt = async ({ deniedTitle, deniedMessage }) => {
        const request = {
            title: deniedTitle,
            message: deniedMessage,
            confirmLabel: "Open Settings",
            cancelLabel: "Not now",
        };
        if (await requestConfirmation(request)) {
            await permissions.openSettings();
        }
    };

    const addPhotos = async option => {
        const endImport = onImportStart?.();
        setIsAdding(true);
        try {
            await capturePhotos({
                source: option.source,
                limit,
                owner,
                onPhotoAdded,
            });
        } catch (error) {
            if (error.code !== "permission") {
                throw error;
            }
            await showPermissionPrompt(option);
        } finally {
            setIsAdding(false);
            endImport?.();
        }
    };

    const actions = SOURCES.map(option => ({
        ...option,
        onPress: () => addPhotos(option),
    }));
    return {
        // The native picker keeps one callback, so a second call would lose the first one's result.
        openPicker: () => setIsOpen(!isAdding),
        isAdding,
        sheet: isOpen && (
            <ActionSheet
                title="Add photo"
                actions={actions}
                onClose={() => setIsOpen(false)}
            />
        ),
    };
};
