import { useNavigation } from "@react-navigation/native";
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

            onPress={() => navigation.navigate("TemplateList")}
        />
    );
};

export default TemplateTiles;
