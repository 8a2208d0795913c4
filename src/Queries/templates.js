import { sortByName } from "../Domain/arrays";
import { getLatestPublishedTemplates } from "../Domain/templateVersions";
import { useLocalQuery, useLocalRecord } from "./useLocalQuery";

/** The latest published version of each questionnaire, archived ones too, by name. */
export const usePublishedTemplates = () =>
    useLocalQuery({
        queryKey: ["templates", "published"],
        collections: ["templates"],
        read: view =>
            sortByName(
                getLatestPublishedTemplates(view.getRecords("templates")),
            ),
    });

export const useTemplateRecord = templateId =>
    useLocalRecord("templates", templateId);
