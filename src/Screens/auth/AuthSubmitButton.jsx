import { StyleSheet } from "react-native";
import Button from "../../Components/Button";
import { radii } from "../../Config/theme";

const AuthSubmitButton = buttonProps => (
    <Button {...buttonProps} style={styles.button} />
);

const styles = StyleSheet.create({
    button: { minHeight: 54, borderRadius: radii.round },
});

export default AuthSubmitButton;
