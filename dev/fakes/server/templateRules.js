import { findLatestVersion } from "../../../src/Domain/templates/families";
import { findPublishProblems, validateTemplateSize } from "../../../src/Domain/templates/rules";
import { createApiError } from "./createApiError";

const checkContents = ({ item: { payload } }) => {
    const problems = payload.published ? findPublishProblems(payload.categories) : [];
    if (problems.length > 0 || validateTemplateSize(payload.categories)) {
        throw createApiError(422, "validation_failed");
    }
};

const checkVersion = ({ item, user, database }) => {
    const { templateId, baseUpdatedAt } = item.payload;
    const latest = findLatestVersion(database, item.entityId);
    const isDeleted = database.listRows().some(row => row.id === templateId && !row.record);
    if (!latest || isDeleted) {
        throw createApiError(409, "template_draft_deleted");
    }
    if (latest.editedBy !== user.id && latest.updatedAt !== baseUpdatedAt) {
        throw createApiError(409, "edit_conflict");
    }
    if (database.getRecord("templates", templateId)?.published) {
        throw createApiError(409, "template_published");
    }
    if (!latest.published && latest.id !== templateId) {
        throw createApiError(409, "edit_conflict");
    }
};

const checkUpdate = context => {
    checkContents(context);
    checkVersion(context);
};

const modules = ["templates"];

export const TEMPLATE_RULES = {
    "template/create": { modules, checkItem: checkContents },
    "template/update": { modules, checkItem: checkUpdate },
    "templateDeletion/update": { modules, checkItem: checkVersion },
    "templateArchive/update": { modules },
};
