import { StyleSheet, View } from "react-native";
import { palette } from "../Config/theme";

const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
    divider: { height: 1, backgroundColor: palette.divider },
});

export default Divider;
