import { StyleSheet, Text, View } from "react-native";
import Badge from "../../../Components/Badge";
import { useIsLargeText } from "../../../Components/useIsLargeText";
import { space, textStyles } from "../../../Config/theme";
import { ANSWER_BADGES } from "../../../Domain/audits/display";

const AnswerLine = ({ text, textStyle = textStyles.body, answer }) => {
    const isLargeText = useIsLargeText();

    return (
        <View style={isLargeText ? styles.stack : styles.line}>
            <Text style={[textStyle, !isLargeText && styles.text]}>{text}</Text>
            <Badge {...ANSWER_BADGES[answer.value]} />
        </View>
    );
};

const styles = StyleSheet.create({
    line: { flexDirection: "row", alignItems: "center", gap: space.md },
    stack: { alignItems: "flex-start", gap: space.sm },
    text: { flex: 1 },
});

export default AnswerLine;
