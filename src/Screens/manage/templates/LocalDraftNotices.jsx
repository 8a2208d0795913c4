import { useNavigation } from "@react-navigation/native";
import Notice from "../../../Components/Notice";
import { formatTemplateSize } from "../../../Domain/templates/display";
import { useLocalTemplateDrafts } from "../../../Queries/templates";

/** One notice for each local draft, leading to the editor. `familyId` filters them. */
const LocalDraftNotices = ({ familyId }) => {
    const navigation = useNavigation();
    const { data: drafts = [] } = useLocalTemplateDrafts();
    return drafts
        .filter(({ recordId }) => !familyId || recordId === familyId)
        .map(({ recordId, values: { name, categories } }) => (
            <Notice
                key={recordId}
                tone="warning"
                icon="history"
                title={`Unsaved changes: ${name.trim() || "Untitled questionnaire"}`}
                message={`${formatTemplateSize(categories)}, on this phone only.`}
                action={{
                    label: "Continue editing",
                    onPress: () =>
                        navigation.navigate("TemplateEditor", {
                            familyId: recordId,
                        }),
                }}
            />
        ));
};

export default LocalDraftNotices;
