import { ActivityIndicator } from "react-native";
import { palette } from "../Config/theme";
import ListRow from "./ListRow";
import { useGuardedPress } from "./useGuardedPress";

/** A `ListRow` whose asynchronous `onPress` shows progress and errors, as that of `Button` does. */
const ActionRow = ({ onPress, ...rowProps }) => {
    const [handlePress, isPending] = useGuardedPress(onPress);
    return (
        <ListRow
            {...rowProps}
            aria-busy={isPending}
            accessory={
                isPending && (
                    <ActivityIndicator color={palette.primary} aria-hidden />
                )
            }
            onPress={handlePress}
        />
    );
};

export default ActionRow;
