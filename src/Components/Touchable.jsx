import { Pressable, StyleSheet } from "react-native";

/** A `Pressable` with the button role and press feedback. */
const Touchable = ({ style, ...pressableProps }) => (
    <Pressable
        role="button"
        {...pressableProps}
        style={({ pressed }) => [style, pressed && styles.pressed]}
    />
);

const styles = StyleSheet.create({
    pressed: { opacity: 0.7 },
});

export default Touchable;
