import { RefreshControl } from "react-native";
import { palette } from "../Config/theme";
import { useGuardedPress } from "./useGuardedPress";

/** Returns the `refreshControl` that awaits `onRefresh`, or undefined without `onRefresh`. */
export const usePullToRefresh = onRefresh => {
    const [handleRefresh, isRefreshing] = useGuardedPress(onRefresh);
    return (
        onRefresh && (
            <RefreshControl
                refreshing={isRefreshing}
                onRefresh={handleRefresh}
                colors={[palette.primary]}
                tintColor={palette.primary}
            />
        )
    );
};
