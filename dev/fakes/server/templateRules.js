import { findLatestVersion } from "../../../src/Domain/templates/families";
import {
    findPublishProblems,
    validateTemplateSize,
} from "../../../src/Domain/templates/rules";
import { assertAccepted } from "./apiErrors";

const checkContents = ({ item: { payload } }) => {
    const problems = payload.published
        ? findPublishProblems(payload.categories)
        : [];
    assertAccepted(
        problems.length === 0 && !validateTemplateSize(payload.categories),
        422,
        "validation_failed",
    );
};

const checkVersion = ({ item, user, database }) => {
    const { templateId, baseUpdatedAt } = item.payload;
    const latest = findLatestVersion(database, item.entityId);
    const isDeleted = database
        .listRows()
        .some(row => row.id === templateId && !row.record);
    assertAccepted(latest && !isDeleted, 409, "template_draft_deleted");
    assertAccepted(
        latest.editedBy === user.id || latest.updatedAt === baseUpdatedAt,
        409,
        "edit_conflict",
    );
    assertAccepted(
        !database.getRecord("templates", templateId)?.published,
        409,
        "template_published",
    );
    assertAccepted(
        latest.published || latest.id === templateId,
        409,
        "edit_conflict",
    );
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
