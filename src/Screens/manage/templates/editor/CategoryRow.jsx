import { StyleSheet, Text, View } from "react-native";
import Icon from "../../../../Components/Icon";
import Notice from "../../../../Components/Notice";
import Touchable from "../../../../Components/Touchable";
import { useIsLargeText } from "../../../../Components/useIsLargeText";
import {
    MIN_TOUCH_SIZE,
    palette,
    radii,
    space,
    textStyles,
    tones,
} from "../../../../Config/theme";
import { formatCount } from "../../../../Domain/text";
import RowControls from "./RowControls";

const CategoryRow = ({
    row,
    error,
    isCollapsed,
    onToggle,
    ...controlProps
}) => {
    const isLargeText = useIsLargeText();
    const questionCountText = formatCount(
        row.category.questions.length,
        "question",
    );
    return (
        <>
            <View style={[styles.header, !isLargeText && styles.row]}>
                <Touchable
                    aria-label={`${row.label}, ${questionCountText}`}
                    aria-expanded={!isCollapsed}
                    onPress={onToggle}
                    style={[styles.toggle, !isLargeText && styles.fill]}
                >
                    <Icon
                        name={isCollapsed ? "chevron-right" : "chevron-down"}
                        color={palette.link}
                    />
                    <View style={styles.fill}>
                        <Text style={textStyles.button}>{row.label}</Text>
                        <Text style={textStyles.caption}>
                            {questionCountText}
                        </Text>
                    </View>
                </Touchable>
                <RowControls row={row} {...controlProps} />
            </View>
            {Boolean(error) && <Notice tone="error" message={error} />}
        </>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center" },
    header: {
        borderRadius: radii.button,
        backgroundColor: tones.info.tint,
    },
    toggle: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.xs,
        minHeight: MIN_TOUCH_SIZE,
        paddingVertical: space.sm,
        paddingLeft: space.sm,
    },
    fill: { flex: 1 },
});

export default CategoryRow;
