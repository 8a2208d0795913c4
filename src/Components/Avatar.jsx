import { StyleSheet, Text, View } from "react-native";
import { fontFamilies, radii, tones } from "../Config/theme";

const getInitials = name =>
    name
        .split(/\s+/, 2)
        .map(word => [...word][0])
        .join("")
        .toUpperCase();

const Avatar = ({ name, size = 40, tone = "info" }) => (
    <View
        aria-hidden
        style={[
            styles.avatar,
            { width: size, height: size, backgroundColor: tones[tone].tint },
        ]}
    >
        <Text
            allowFontScaling={false}
            style={[
                styles.initials,
                { fontSize: size * 0.36, color: tones[tone].color },
            ]}
        >
            {getInitials(name)}
        </Text>
    </View>
);

const styles = StyleSheet.create({
    avatar: {
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.round,
    },
    initials: { fontFamily: fontFamilies.semiBold, includeFontPadding: false },
});

export default Avatar;
