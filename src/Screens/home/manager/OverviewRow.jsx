import { StyleSheet, Text, View } from "react-native";
import Icon from "../../../Components/Icon";
import ListRow from "../../../Components/ListRow";
import { palette, space, textStyles, tones } from "../../../Config/theme";
import { formatNumber } from "../../../Domain/text";

/** A figure that opens its list. It takes `tone` only while `count` is above zero. */
const OverviewRow = ({ tone, count, ...rowProps }) => {
    const currentTone = count > 0 ? tone : "neutral";
    const countText = count === undefined ? "–" : formatNumber(count);
    return (
        <ListRow
            {...rowProps}
            aria-label={`${rowProps.title}: ${countText}. ${rowProps.subtitle}`}
            tone={currentTone}
            trailing={
                <View style={styles.trailing}>
                    <Text
                        style={[
                            textStyles.heading,
                            { color: tones[currentTone].color },
                        ]}
                    >
                        {countText}
                    </Text>
                    <Icon name="chevron-right" color={palette.outlineStrong} />
                </View>
            }
        />
    );
};

const styles = StyleSheet.create({
    trailing: { flexDirection: "row", alignItems: "center", gap: space.xs },
});

export default OverviewRow;
