import { useWatch } from "react-hook-form";
import FieldFrame from "../../Components/forms/FieldFrame";
import { MAX_ATTACHED_PHOTO_COUNT } from "../../Config/limits";
import PhotoStrip from "../common/photos/PhotoStrip";
import { usePhotoPicker } from "../common/photos/usePhotoPicker";

/**
 * Returns the `field` element that edits the `photoIds` of `form`, and `isAdding`. A form that
 * submits while `isAdding` loses the photo that is being compressed.
 */
export const useTicketPhotosField = (
    { control, getValues, setValue },
    ticketId,
) => {
    const photoIds = useWatch({ control, name: "photoIds" });
    const setPhotoIds = ids => setValue("photoIds", ids, { shouldDirty: true });
    const picker = usePhotoPicker({
        owner: { collection: "tickets", id: ticketId },
        limit: MAX_ATTACHED_PHOTO_COUNT - photoIds.length,
        onPhotoAdded: photoId =>
            setPhotoIds([...getValues("photoIds"), photoId]),
    });
    const removePhoto = photoId =>
        setPhotoIds(getValues("photoIds").filter(id => id !== photoId));
    return {
        isAdding: picker.isAdding,
        field: (
            <FieldFrame label="Photos">
                <PhotoStrip
                    photoIds={photoIds}
                    picker={picker}
                    maxCount={MAX_ATTACHED_PHOTO_COUNT}
                    onRemove={removePhoto}
                />
                {picker.sheet}
            </FieldFrame>
        ),
    };
};
