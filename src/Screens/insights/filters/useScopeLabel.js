import { formatPeriod } from "../../../Domain/insights/filters";
import { joinDetails } from "../../../Domain/text";
import { usePublishedTemplates } from "../../../Queries/templates";

/** Returns a subtitle such as "Last 8 weeks · All stores". */
export const useScopeLabel = filters => {
    const { data: templates } = usePublishedTemplates();
    const template = templates?.find(
        ({ familyId }) => familyId === filters.templateFamilyId,
    );
    return joinDetails(
        formatPeriod(filters),
        filters.region ?? "All stores",
        template?.name,
    );
};
