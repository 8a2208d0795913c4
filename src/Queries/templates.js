import { sortByName } from "../Domain/arrays";
import { findFamily, listFamilies } from "../Domain/templates/families";
import { getLatestPublishedTemplates } from "../Domain/templates/versions";
import { useSession } from "./session";
import { useLocalQuery, useLocalRecord } from "./useLocalQuery";

const useTemplateQuery = (key, read) =>
    useLocalQuery({
        queryKey: ["templates", ...key],
        collections: ["templates"],
        read,
    });

/** The latest published version of each questionnaire, archived ones too, by name. */
export const usePublishedTemplates = () =>
    useTemplateQuery(["published"], view =>
        sortByName(getLatestPublishedTemplates(view.getRecords("templates"))),
    );

export const useTemplateRecord = templateId =>
    useLocalRecord("templates", templateId);

export const useTemplateFamilies = () =>
    useTemplateQuery(["families"], listFamilies);

export const useTemplateFamily = familyId =>
    useTemplateQuery(["family", familyId], view => findFamily(view, familyId));

/** The editor's unsaved input; see `saveLocalDraft` of `useRecordEdit`. */
export const useLocalTemplateDrafts = () =>
    useLocalQuery({
        queryKey: ["drafts", "templates"],
        collections: ["drafts"],
        read: view =>
            view.getRecords("drafts").filter(({ kind }) => kind === "template"),
    });

/** Returns `setArchived(archived)` and `deleteDraft()`, which queue that change to `family`. */
export const useFamilyChanges = family => {
    const { outbox } = useSession();
    const enqueueUpdate = (entity, payload) =>
        outbox.enqueueItem({
            entity,
            op: "update",
            entityId: family.id,
            payload,
        });
    return {
        setArchived: archived => enqueueUpdate("templateArchive", { archived }),
        deleteDraft: () =>
            enqueueUpdate("templateDeletion", {
                templateId: family.draft.id,
                baseUpdatedAt: family.draft.updatedAt ?? null,
            }),
    };
};
