import { StyleSheet } from "react-native";
import ScreenFooter from "../../../Components/ScreenFooter";

// A longer name would wrap the button over several lines on a small phone.
const MAX_PAGE_NAME_LENGTH = 24;

/** With `canSubmitEarly`, every page offers Submit, so a corrected answer needs no paging to the end. */
const RunFooter = ({
    pages,
    pageIndex,
    submitLabel,
    canSubmitEarly,
    onOpenPage,
    onSubmit,
}) => {
    const nextPage = pages[pageIndex + 1];
    const back = pageIndex > 0 && {
        label: "Back",
        style: styles.secondary,
        onPress: () => onOpenPage(pageIndex - 1),
    };
    const next = { label: "Next", onPress: () => onOpenPage(pageIndex + 1) };
    const submit = { label: submitLabel, onPress: onSubmit };
    if (!nextPage) {
        return <ScreenFooter secondary={back} primary={submit} />;
    }
    if (canSubmitEarly) {
        return (
            <ScreenFooter
                secondary={{ ...next, style: styles.secondary }}
                primary={submit}
            />
        );
    }
    const label =
        nextPage.name.length > MAX_PAGE_NAME_LENGTH
            ? "Next page"
            : `Next: ${nextPage.name}`;
    return (
        <ScreenFooter
            secondary={back}
            primary={{ ...next, label, trailingIcon: "arrow-right" }}
        />
    );
};

const styles = StyleSheet.create({
    secondary: { flexGrow: 0 },
});

export default RunFooter;
