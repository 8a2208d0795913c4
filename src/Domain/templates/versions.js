/** Returns the highest published version of each questionnaire among `templates`. */
export const getLatestPublishedTemplates = templates => {
    const latestByFamilyId = new Map();
    for (const template of templates) {
        const latestVersion =
            latestByFamilyId.get(template.familyId)?.version ?? 0;
        if (template.published && template.version > latestVersion) {
            latestByFamilyId.set(template.familyId, template);
        }
    }
    return [...latestByFamilyId.values()];
};

/** Returns the version of each unarchived questionnaire that a new visit uses. */
export const getActiveTemplates = templates =>
    getLatestPublishedTemplates(templates).filter(
        template => !template.archivedAt,
    );
