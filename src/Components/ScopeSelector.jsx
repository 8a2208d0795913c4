import { StyleSheet, View } from "react-native";
import { palette, space } from "../Config/theme";
import ChipGroup from "./ChipGroup";

const SCOPE_OPTIONS = [
    { value: "mine", label: "Mine" },
    { value: "all", label: "All" },
];

/** The first child of a `FilterBar`. Switches between the user's records and the organisation's. */
const ScopeSelector = chipGroupProps => (
    <>
        <ChipGroup options={SCOPE_OPTIONS} {...chipGroupProps} />
        <View style={styles.separator} />
    </>
);

const styles = StyleSheet.create({
    separator: {
        width: 1,
        marginVertical: space.md,
        backgroundColor: palette.outlineStrong,
    },
});

export default ScopeSelector;
