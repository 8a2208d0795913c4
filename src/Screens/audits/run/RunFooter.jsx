import { Keyboard, StyleSheet } from "react-native";
import ScreenFooter from "../../../Components/ScreenFooter";
import { useIsKeyboardOpen } from "./useIsKeyboardOpen";

// A longer name would wrap the button over several lines on a small phone.
const MAX_PAGE_NAME_LENGTH = 24;

const formatNextLabel = ({ name }) =>
    name.length > MAX_PAGE_NAME_LENGTH ? "Next page" : `Next: ${name}`;

/** `showsLastPageLink` adds a link to the last page, the only one whose primary button submits. */
const RunFooter = ({
    pages,
    pageIndex,
    submitLabel,
    showsLastPageLink,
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
    const primaryButton = nextPage
        ? {
              label: formatNextLabel(nextPage),
              trailingIcon: "arrow-right",
              onPress: () => onOpenPage(pageIndex + 1),
          }
        : { label: submitLabel, onPress: onSubmit };
    const backButton = {
        label: "Back",
        style: styles.back,
        onPress: () => onOpenPage(pageIndex - 1),
    };
    const lastPageLink = {
        label: "All complete. Go to the last page",
        onPress: () => onOpenPage(pages.length - 1),
    };
    return (
        <ScreenFooter
            link={showsLastPageLink && nextPage && lastPageLink}
            secondary={pageIndex > 0 && backButton}
            primary={primaryButton}
        />
    );
};

const styles = StyleSheet.create({
    back: { minWidth: 72 },
});

export default RunFooter;
