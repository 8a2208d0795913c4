import { StyleSheet, Text } from "react-native";
import Button from "../../../../Components/Button";
import Row from "../../../../Components/Row";
import { space, textStyles } from "../../../../Config/theme";
import { formatTemplateSize } from "../../../../Domain/templates/display";

/** Counts the contents of `categories`. `onChange` receives the IDs of those to collapse. */
const OutlineBar = ({ categories, collapsedIds, onChange }) => {
    const categoryIds = categories.map(({ id }) => id);
    const areAllCollapsed = categoryIds.every(id => collapsedIds.includes(id));
    return (
        <Row justifyContent="space-between">
            <Text style={styles.size}>{formatTemplateSize(categories)}</Text>
            {categories.length > 1 && (
                <Button
                    variant="text"
                    label={areAllCollapsed ? "Expand all" : "Collapse all"}
                    style={styles.button}
                    onPress={() => onChange(areAllCollapsed ? [] : categoryIds)}
                />
            )}
        </Row>
    );
};

const styles = StyleSheet.create({
    size: { ...textStyles.caption, maxWidth: "100%" },
    button: { marginVertical: -space.sm },
});

export default OutlineBar;
