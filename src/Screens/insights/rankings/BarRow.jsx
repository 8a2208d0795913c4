import { StyleSheet, Text } from "react-native";
import ListRow from "../../../Components/ListRow";
import ProgressBar from "../../../Components/ProgressBar";
import Touchable from "../../../Components/Touchable";
import { space, textStyles } from "../../../Config/theme";
import { getScoreTone } from "../../../Domain/scoreDisplay";

const BarRow = ({ title, subtitle, pct, pctLabel, onPress }) => (
    <Touchable onPress={onPress} style={styles.row}>
        <ListRow
            title={title}
            subtitle={subtitle}
            trailing={<Text style={textStyles.button}>{pctLabel}</Text>}
        />
        <ProgressBar fraction={pct / 100} tone={getScoreTone(pct)} />
    </Touchable>
);

const styles = StyleSheet.create({
    row: { gap: space.sm },
});

export default BarRow;
