import { useMemo } from "react";
import { useStores } from "../../../Queries/stores";
import { usePublishedTemplates } from "../../../Queries/templates";
import {
    listRegionOptions,
    listTemplateFamilyOptions,
} from "../../common/filterOptions";

/** Returns the region and questionnaire filters that have options: `{ name, label, allLabel, options }`. */
export const useScopeFilters = () => {
    const { data: stores } = useStores();
    const { data: templates } = usePublishedTemplates();

    return useMemo(
        () =>
            [
                {
                    name: "region",
                    label: "Region",
                    allLabel: "All regions",
                    options: listRegionOptions(stores),
                },
                {
                    name: "templateFamilyId",
                    label: "Questionnaire",
                    allLabel: "All questionnaires",
                    options: listTemplateFamilyOptions(templates),
                },
            ].filter(({ options }) => options.length > 0),
        [stores, templates],
    );
};
