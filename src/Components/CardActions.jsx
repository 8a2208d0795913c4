import { StyleSheet } from "react-native";
import { space } from "../Config/theme";
import Row from "./Row";

/** A card's row of text buttons, whose touch targets extend into the card's gaps. */
const CardActions = rowProps => <Row {...rowProps} style={styles.actions} />;

const styles = StyleSheet.create({
    actions: { columnGap: space.lg, rowGap: 0, marginVertical: -space.md },
});

export default CardActions;
