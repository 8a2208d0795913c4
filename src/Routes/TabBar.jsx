import { StyleSheet, Text, View } from "react-native";
import Icon from "../Components/Icon";
import Touchable from "../Components/Touchable";
import { palette, radii, space, textStyles, tones } from "../Config/theme";

const TabBar = ({ state, descriptors, navigation, insets }) => (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
            const { title, icon } = descriptors[route.key].options;
            const isSelected = index === state.index;
            const color = isSelected ? palette.link : palette.secondaryText;
            return (
                <Touchable
                    key={route.key}
                    role="tab"
                    aria-label={title}
                    aria-selected={isSelected}
                    onPress={() =>
                        navigation.navigate(route.name, route.params)
                    }
                    style={styles.tab}
                >
                    <View
                        style={[
                            styles.indicator,
                            isSelected && styles.selectedIndicator,
                        ]}
                    >
                        <Icon name={icon} color={color} />
                    </View>
                    <Text
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.2}
                        style={[textStyles.badge, { color }]}
                    >
                        {title}
                    </Text>
                </Touchable>
            );
        })}
    </View>
);

const styles = StyleSheet.create({
    bar: {
        flexDirection: "row",
        borderTopWidth: 1,
        borderTopColor: palette.divider,
        backgroundColor: palette.surface,
    },
    tab: { flex: 1, alignItems: "center", paddingVertical: space.sm },
    indicator: {
        width: 56,
        height: 32,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.round,
        backgroundColor: palette.surface,
    },
    selectedIndicator: { backgroundColor: tones.info.tint },
});

export default TabBar;
