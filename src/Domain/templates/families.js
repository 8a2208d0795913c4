import { groupBy, sortBy, sortByName } from "../arrays";

/** Summarises the versions of one family. `versions` of the result are newest first. */
const createFamily = familyTemplates => {
    const versions = sortBy(familyTemplates, template => template.version, {
        descending: true,
    });
    const [latest] = versions;
    const current = versions.find(template => template.published) ?? null;
    return {
        id: latest.familyId,
        name: (current ?? latest).name,
        versions,
        latest,
        current,
        draft: latest.published ? null : latest,
        isArchived: Boolean(latest.archivedAt),
    };
};

export const listFamilies = view =>
    sortByName(
        [
            ...groupBy(
                view.getRecords("templates"),
                template => template.familyId,
            ).values(),
        ].map(createFamily),
    );

export const findFamily = (view, familyId) => {
    const versions = view
        .getRecords("templates")
        .filter(template => template.familyId === familyId);
    return versions.length > 0 ? createFamily(versions) : undefined;
};

export const findLatestVersion = (view, familyId) =>
    findFamily(view, familyId)?.latest;
