import ActionRow from "../../../Components/ActionRow";
import Card from "../../../Components/Card";
import RowGroup from "../../../Components/RowGroup";
import Screen from "../../../Components/Screen";
import ScreenFooter from "../../../Components/ScreenFooter";
import ScreenScroll from "../../../Components/ScreenScroll";
import NotFoundState from "../../../Components/states/NotFoundState";
import QueryView from "../../../Components/states/QueryView";
import { useRequestSync } from "../../../Queries/sync";
import { useTemplateFamily } from "../../../Queries/templates";
import RefusedEditList from "../common/RefusedEditList";
import FamilyCard from "./FamilyCard";
import LocalDraftNotices from "./LocalDraftNotices";
import { useFamilyActions } from "./useFamilyActions";
import VersionHistoryCard from "./VersionHistoryCard";

const TITLE = "Questionnaire";

const FamilyDetail = ({ family }) => {
    const requestSync = useRequestSync();
    const { primaryAction, otherActions } = useFamilyActions(family);
    return (
        <Screen title={TITLE} footer={<ScreenFooter primary={primaryAction} />}>
            <ScreenScroll onRefresh={requestSync}>
                <RefusedEditList entityId={family.id} />
                <LocalDraftNotices familyId={family.id} />
                <FamilyCard family={family} />
                <Card>
                    <RowGroup>
                        {otherActions.map(action => (
                            <ActionRow key={action.title} {...action} />
                        ))}
                    </RowGroup>
                </Card>
                <VersionHistoryCard family={family} />
            </ScreenScroll>
        </Screen>
    );
};

const TemplateDetailScreen = ({ route }) => {
    const { familyId } = route.params;
    const familyQuery = useTemplateFamily(familyId);
    if (familyQuery.data) {
        return <FamilyDetail family={familyQuery.data} />;
    }
    return (
        <Screen title={TITLE}>
            {familyQuery.data === null ? (
                <ScreenScroll>
                    <RefusedEditList entityId={familyId} />
                    <NotFoundState />
                </ScreenScroll>
            ) : (
                <QueryView query={familyQuery} />
            )}
        </Screen>
    );
};

export default TemplateDetailScreen;
