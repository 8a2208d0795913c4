import { useMemo } from "react";
import { listRegions } from "../../../Domain/stores/regions";
import { useStores } from "../../../Queries/stores";
import { usePublishedTemplates } from "../../../Queries/templates";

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
                    options: listRegions(stores ?? []).map(region => ({
                        value: region,
                        label: region,
                    })),
                },
                {
                    name: "templateFamilyId",
                    label: "Questionnaire",
                    allLabel: "All questionnaires",
                    options: (templates ?? []).map(template => ({
                        value: template.familyId,
                        label: template.name,
                    })),
                },
            ].filter(({ options }) => options.length > 0),
        [stores, templates],
    );
};
