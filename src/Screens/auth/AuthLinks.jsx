import { StyleSheet } from "react-native";
import Button from "../../Components/Button";
import Row from "../../Components/Row";
import { space } from "../../Config/theme";

/** The text buttons below a signed-out form. Each of `links` is `{ label, onPress }`. */
const AuthLinks = ({ links }) => (
    <Row justifyContent="space-evenly" style={styles.links}>
        {links.map(link => (
            <Button key={link.label} variant="text" {...link} />
        ))}
    </Row>
);

const styles = StyleSheet.create({
    links: { rowGap: 0, marginVertical: -space.sm },
});

export default AuthLinks;
