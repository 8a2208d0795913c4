import { MAX_NOTE_LENGTH } from "../../Config/limits";
import { createTextValidator } from "../validation";

const MIN_DESCRIPTION_LENGTH = 10;

export const validateDescription = createTextValidator({
    requiredMessage: "Describe the problem.",
    minLength: MIN_DESCRIPTION_LENGTH,
    maxLength: MAX_NOTE_LENGTH,
});

export const validateStoreId = storeId =>
    storeId ? undefined : "Choose a store.";

export const validateCategory = category =>
    category ? undefined : "Choose a category.";
