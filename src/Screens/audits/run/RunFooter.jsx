import { Keyboard, StyleSheet } from "react-native";
import ScreenFooter from "../../../Components/ScreenFooter";
import { useIsKeyboardOpen } from "./useIsKeyboardOpen";

// A longer name would wrap the button over several lines on a small phone.
const MAX_PAGE_NAME_LENGTH = 24;

const formatNextLabel = ({ name }) =>
    name.length > MAX_PAGE_NAME_LENGTH ? "Next page" : `Next: ${name}`;

/** With `canSubmitEarly`, every page offers Submit, so a corrected answer needs no paging to the end. */
const RunFooter = ({
    pages,
    pageIndex,
    submitLabel,
    canSubmitEarly,
    onOpenPage,
    onSubmit,
}) => {
    // The keyboard of a multiline input has no key that closes it on iOS.
    const isKeyboardOpen = useIsKeyboardOpen();
    if (isKeyboardOpen) {
        return (
            <ScreenFooter
                secondary={{ label: "Done", onPress: () => Keyboard.dismiss() }}
            />
        );
    }
    const nextPage = pages[pageIndex + 1];
    const primary =
        nextPage && !canSubmitEarly
            ? {
                  label: formatNextLabel(nextPage),
                  trailingIcon: "arrow-right",
                  onPress: () => onOpenPage(pageIndex + 1),
              }
            : { label: submitLabel, onPress: onSubmit };
    const back = {
        label: "Back",
        style: styles.back,
        onPress: () => onOpenPage(pageIndex - 1),
    };
    return <ScreenFooter secondary={pageIndex > 0 && back} primary={primary} />;
};

const styles = StyleSheet.create({
    back: { minWidth: 72 },
});

export default RunFooter;
