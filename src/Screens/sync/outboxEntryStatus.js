import { getErrorMessage } from "../../Domain/errorMessages";
import { isConflicted, needsAttention } from "../../Domain/outboxOrder";

/** Returns the `Badge` props for the state of an outbox entry. */
export const getEntryBadge = ({ item, photos }, { isSending, isUploading }) => {
    if (needsAttention(item, photos)) {
        return {
            label: isConflicted(item) ? "Not applied" : "Failed",
            tone: "error",
        };
    }
    if (isSending || isUploading) {
        return { label: isSending ? "Sending" : "Uploading", tone: "info" };
    }
    return { label: "Pending", tone: "warning" };
};

/** Returns one sentence for the item's last error, and one naming each photo that failed. */
export const getEntryErrorMessages = ({ item, photos }) => {
    const lastError =
        item.lastError ??
        photos.find(photo => photo.uploadState === "local" && photo.lastError)
            ?.lastError;
    const photoMessages = photos.map(
        (photo, index) =>
            photo.uploadState === "failed" &&
            `Photo ${index + 1}: ${getErrorMessage(photo.lastError)}`,
    );
    return [lastError && getErrorMessage(lastError), ...photoMessages].filter(
        Boolean,
    );
};
