import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import MetricTile from "../../../Components/MetricTile";
import { usePublishedTemplateCount } from "../../../Queries/manageCounts";

const TemplateTiles = () => {
    const navigation = useNavigation();
    const templateCount = usePublishedTemplateCount();
    return (
        <MetricTile
            icon="clipboard-list-outline"
            tone="indigo"
            label="Questionnaires"
            value={templateCount}
            style={styles.tile}
            onPress={() => navigation.navigate("TemplateList")}
        />
    );
};

const styles = StyleSheet.create({
    // On a small phone, the one-word label is wider than a third of the row.
    tile: { flexBasis: "auto", minWidth: "30%" },
});

export default TemplateTiles;
