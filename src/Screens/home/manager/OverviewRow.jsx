import { Text } from "react-native";
import ListRow from "../../../Components/ListRow";
import { textStyles, tones } from "../../../Config/theme";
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
            hasChevron
            trailing={
                <Text
                    style={[
                        textStyles.heading,
                        { color: tones[currentTone].color },
                    ]}
                >
                    {countText}
                </Text>
            }
        />
    );
};

export default OverviewRow;
