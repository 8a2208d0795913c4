import { StyleSheet, Text, View } from "react-native";
import { space, textStyles, tones } from "../Config/theme";
import Icon from "./Icon";

/** A line of detail in a card, in the colour of `tone`. */
const IconCaption = ({ icon, tone, text }) => (
    <View style={styles.line}>
        <Icon name={icon} size={18} color={tones[tone].color} />
        <Text style={[styles.text, { color: tones[tone].color }]}>{text}</Text>
    </View>
);

const styles = StyleSheet.create({
    line: { flexDirection: "row", gap: space.sm },
    text: { ...textStyles.caption, flex: 1 },
});

export default IconCaption;
