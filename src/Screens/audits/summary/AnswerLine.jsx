import { StyleSheet, Text, View } from "react-native";
import Badge from "../../../Components/Badge";
import { space, textStyles } from "../../../Config/theme";
import { ANSWER_BADGES } from "../../../Domain/audits/labels";

const AnswerLine = ({ text, textStyle = textStyles.body, answer }) => (
    <View style={styles.line}>
        <Text style={[textStyle, styles.text]}>{text}</Text>
        <Badge {...ANSWER_BADGES[answer.value]} />
    </View>
);

const styles = StyleSheet.create({
    line: { flexDirection: "row", alignItems: "center", gap: space.md },
    text: { flex: 1 },
});

export default AnswerLine;
