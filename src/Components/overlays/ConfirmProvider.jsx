import { createContext, useCallback, useContext, useState } from "react";
import { Text } from "react-native";
import { textStyles } from "../../Config/theme";
import ScreenFooter from "../ScreenFooter";
import BottomSheet from "./BottomSheet";
import OverlayHost from "./OverlayHost";

const ConfirmContext = createContext(null);

/**
 * Returns `requestConfirmation({ title, message, confirmLabel, cancelLabel?, isDestructive? })`,
 * which resolves the user's decision.
 */
export const useConfirm = () => useContext(ConfirmContext);

/** Contains the `OverlayHost`, because a confirmation is an overlay that other overlays request. */
const ConfirmProvider = ({ children }) => {
    const [request, setRequest] = useState(null);
    const requestConfirmation = useCallback(
        options =>
            new Promise(resolve =>
                setRequest(replacedRequest => {
                    replacedRequest?.resolve(false);
                    return { ...options, resolve };
                }),
            ),
        [],
    );
    const resolveRequest = isConfirmed => {
        setRequest(null);
        request.resolve(isConfirmed);
    };
    return (
        <ConfirmContext value={requestConfirmation}>
            <OverlayHost>
                {children}
                {request && (
                    <BottomSheet
                        title={request.title}
                        onClose={() => resolveRequest(false)}
                        footer={
                            <ScreenFooter
                                secondary={{
                                    label: request.cancelLabel ?? "Cancel",
                                    onPress: () => resolveRequest(false),
                                }}
                                primary={{
                                    label: request.confirmLabel,
                                    variant: request.isDestructive
                                        ? "danger"
                                        : "primary",
                                    onPress: () => resolveRequest(true),
                                }}
                            />
                        }
                    >
                        <Text style={textStyles.secondary}>
                            {request.message}
                        </Text>
                    </BottomSheet>
                )}
            </OverlayHost>
        </ConfirmContext>
    );
};

export default ConfirmProvider;
