import { StyleSheet, View } from "react-native";
import { radii, tones } from "../Config/theme";
import Icon from "./Icon";

const IconTile = ({ icon, tone = "info", size = 40, isRound = false }) => (
    <View
        style={[
            styles.tile,
            isRound && styles.round,
            { width: size, height: size, backgroundColor: tones[tone].tint },
        ]}
    >
        <Icon
            name={icon}
            size={Math.round(size * 0.55)}
            color={tones[tone].color}
        />
    </View>
);

const styles = StyleSheet.create({
    tile: {
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.button,
    },
    round: { borderRadius: radii.round },
});

export default IconTile;
