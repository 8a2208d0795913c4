import {
    readVisitDetails,
    VISIT_DETAIL_COLLECTIONS,
} from "../Domain/visits/visitDetails";
import { useCurrentUser, useHasModule } from "./session";
import { useLocalQuery } from "./useLocalQuery";

/** `data` is the user's visits, from `readVisitDetails`. It is empty without the visits module. */
export const useOwnVisits = () => {
    const user = useCurrentUser();
    const hasVisits = useHasModule("visits");
    return useLocalQuery({
        queryKey: ["visits", "own", hasVisits],
        // A manager's phone holds every auditor's visits, which Store detail must not wait for.
        collections: hasVisits ? VISIT_DETAIL_COLLECTIONS : [],
        read: view => (hasVisits ? readVisitDetails(view, user.id) : []),
    });
};
