import Badge from "../../../Components/Badge";
import Card from "../../../Components/Card";
import ListRow from "../../../Components/ListRow";
import Row from "../../../Components/Row";
import { formatTemplateSize } from "../../../Domain/templates/display";

const FamilyCard = ({ family, onPress }) => {
    const { name, current, draft, isArchived } = family;
    return (
        <Card onPress={onPress}>
            <ListRow
                icon={isArchived ? "archive-outline" : "clipboard-list-outline"}
                tone={isArchived ? "neutral" : "indigo"}
                title={name}
                subtitle={formatTemplateSize((current ?? draft).categories)}
                hasChevron={Boolean(onPress)}
            />
            <Row>
                {isArchived && (
                    <Badge label="Archived" icon="archive-outline" />
                )}
                {current && !isArchived && (
                    <Badge
                        label={`Version ${current.version} published`}
                        tone="success"
                        icon="check-circle-outline"
                    />
                )}
                {draft && (
                    <Badge
                        label={
                            current
                                ? `Version ${draft.version} in draft`
                                : "Draft"
                        }
                        tone="warning"
                        icon="pencil-outline"
                    />
                )}
            </Row>
        </Card>
    );
};

export default FamilyCard;
