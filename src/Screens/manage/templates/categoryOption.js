import { formatCount } from "../../../Domain/text";

/** Returns the `SelectSheet` option of a category. */
export const createCategoryOption = ({ id, name, questions }) => ({
    value: id,
    label: name,
    description: formatCount(questions.length, "question"),
});
