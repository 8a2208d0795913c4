import { useNavigation } from "@react-navigation/native";
import { omitEmptyFilters } from "../../Domain/insights/filters";
import { useHasModule } from "../../Queries/session";

/**
 * Returns functions that create the press handler for the records behind a figure. `scope` has the
 * figure's resolved dates, so that a result from an earlier day still opens its own records.
 */
export const useDrillDown = scope => {
    const navigation = useNavigation();
    const canReadTickets = useHasModule("tickets");

    return {
        linkToAudits: (title, filters, subtitle) => () =>
            navigation.navigate("AuditHistory", {
                title,
                subtitle,
                filters: { ...scope, inclusion: "counted", ...filters },
            }),
        linkToVisits: (title, filters) => () =>
            navigation.navigate("DueVisitList", {
                title,
                filters: { ...scope, ...filters },
            }),
        linkToTickets: (title, filters) => {
            const params = {
                title,
                filters: {
                    ...omitEmptyFilters({ region: scope.region, ...filters }),
                    archived: false,
                },
            };
            return canReadTickets
                ? () => navigation.navigate("TicketList", params)
                : undefined;
        },
    };
};
