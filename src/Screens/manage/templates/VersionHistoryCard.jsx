import { useNavigation } from "@react-navigation/native";
import Badge from "../../../Components/Badge";
import Card from "../../../Components/Card";
import ListRow from "../../../Components/ListRow";
import RowGroup from "../../../Components/RowGroup";
import { formatDateTime } from "../../../Domain/dates";
import { formatQuestionChanges } from "../../../Domain/templates/display";
import { countQuestions } from "../../../Domain/templates/rules";
import { formatCount, joinDetails } from "../../../Domain/text";
import { useUserRecord } from "../../../Queries/users";

const VersionRow = ({ template, previousTemplate, isInUse }) => {
    const navigation = useNavigation();
    const { name, categories, version, editedAt, editedBy } = template;
    const { data: editor } = useUserRecord(editedBy);
    const contents = joinDetails(
        formatCount(countQuestions(categories), "question"),
        previousTemplate && formatQuestionChanges(template, previousTemplate),
    );
    const lastEdit = joinDetails(
        editedAt && formatDateTime(editedAt),
        editor?.name,
    );
    const badge = isInUse ? <Badge label="In use" tone="success" /> : undefined;
    return (
        <ListRow
            title={`Version ${version}`}
            subtitle={`${contents}\n${lastEdit}`.trim()}
            trailing={
                template.published ? (
                    badge
                ) : (
                    <Badge label="Draft" tone="warning" />
                )
            }
            onPress={() =>
                navigation.navigate("TemplatePreview", { name, categories })
            }
        />
    );
};

const VersionHistoryCard = ({ family: { versions, current, isArchived } }) => (
    <Card title="Version history">
        <RowGroup>
            {versions.map((template, index) => (
                <VersionRow
                    key={template.id}
                    template={template}
                    previousTemplate={versions[index + 1]}
                    isInUse={template.id === current?.id && !isArchived}
                />
            ))}
        </RowGroup>
    </Card>
);

export default VersionHistoryCard;
