import { StyleSheet } from "react-native";
import { space } from "../Config/theme";
import FormScrollView from "./forms/FormScrollView";
import { usePullToRefresh } from "./usePullToRefresh";

/** The scrolling body of a screen, with the gutter and the gap between cards. */
const ScreenScroll = ({ onRefresh, ...scrollViewProps }) => (
    <FormScrollView
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={styles.content}
        {...scrollViewProps}
    />
);

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: space.md, padding: space.lg },
});

export default ScreenScroll;
