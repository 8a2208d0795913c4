import { findFamily, findLatestVersion } from "./families";

// The `entityId` of every item is the family ID, so a family's items are sent in order.

const createVersionChange = ({ payload, userId, createdAt }, draft) => {
    const { name, categories, published } = payload;
    const template = {
        ...draft,
        name,
        categories,
        published,
        editedAt: createdAt,
        editedBy: userId,
    };
    return { records: { templates: [template] } };
};

const applyCreate = (item, view) =>
    findFamily(view, item.entityId)
        ? {}
        : createVersionChange(item, {
              id: item.entityId,
              familyId: item.entityId,
              version: 1,
              archivedAt: null,
          });

const applyUpdate = (item, view) => {
    const { templateId } = item.payload;
    const target = view.getRecord("templates", templateId);
    const latest = findLatestVersion(view, item.entityId);
    if (!latest || target?.published) {
        return {};
    }
    return createVersionChange(
        item,
        target ?? { ...latest, id: templateId, version: latest.version + 1 },
    );
};

const applyDeletion = ({ payload: { templateId } }, view) =>
    view.getRecord("templates", templateId)?.published
        ? {}
        : { removedIds: { templates: [templateId] } };

const applyArchive = ({ entityId, payload, createdAt }, view) => {
    const archivedAt = payload.archived ? createdAt : null;
    const versions = findFamily(view, entityId)?.versions ?? [];
    return {
        records: {
            templates: versions.map(template => ({ ...template, archivedAt })),
        },
    };
};

const createEntity = ({ describeChange, ...descriptor }) => ({
    ...descriptor,
    collections: ["templates"],
    describeItem: ({ entityId, payload }, view) => ({
        icon: "clipboard-list-outline",
        title:
            payload.name ?? findFamily(view, entityId)?.name ?? "Questionnaire",
        subtitle: describeChange(payload),
    }),
});

const describeSave = ({ published }) =>
    published ? "Questionnaire published" : "Questionnaire draft saved";

export const TEMPLATE_OUTBOX_ENTITIES = [
    {
        entity: "template",
        op: "create",
        applyItem: applyCreate,
        describeChange: describeSave,
    },
    {
        entity: "template",
        op: "update",
        applyItem: applyUpdate,
        describeChange: describeSave,
    },
    {
        entity: "templateDeletion",
        op: "update",
        applyItem: applyDeletion,
        describeChange: () => "Questionnaire draft deleted",
    },
    {
        entity: "templateArchive",
        op: "update",
        applyItem: applyArchive,
        describeChange: ({ archived }) =>
            archived ? "Questionnaire archived" : "Questionnaire restored",
    },
].map(createEntity);
