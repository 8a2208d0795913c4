import { useCurrentUser } from "./session";
import { useLocalRecord } from "./useLocalQuery";

export const useOrganisationSettings = () =>
    useLocalRecord("organisationSettings", useCurrentUser().organisationId);
