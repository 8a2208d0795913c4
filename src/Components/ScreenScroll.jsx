import { StyleSheet } from "react-native";
import { FLOATING_BUTTON_CLEARANCE, space } from "../Config/theme";
import FormScrollView from "./forms/FormScrollView";
import { usePullToRefresh } from "./usePullToRefresh";

/** The scrolling body of a screen, with the gutter and the gap between cards. */
const ScreenScroll = ({
    onRefresh,
    clearsFloatingButton = false,
    ...scrollViewProps
}) => (
    <FormScrollView
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={[
            styles.content,
            clearsFloatingButton && styles.clearance,
        ]}
        {...scrollViewProps}
    />
);

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: space.md, padding: space.lg },
    clearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE - space.lg },
});

export default ScreenScroll;
