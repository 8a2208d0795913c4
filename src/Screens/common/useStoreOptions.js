import { useMemo } from "react";
import { joinDetails } from "../../Domain/text";
import { useStores } from "../../Queries/stores";

/** Returns the stores as options for a `SelectField` or a `FilterChip`. */
export const useStoreOptions = ({ includesInactive = false } = {}) => {
    const { data: stores } = useStores();
    return useMemo(
        () =>
            (stores ?? [])
                .filter(store => store.active || includesInactive)
                .map(store => ({
                    value: store.id,
                    label: store.name,
                    description: joinDetails(store.code, store.region),
                })),
        [stores, includesInactive],
    );
};
