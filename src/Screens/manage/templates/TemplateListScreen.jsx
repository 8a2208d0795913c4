import { useState } from "react";
import FloatingButton from "../../../Components/FloatingButton";
import SearchField from "../../../Components/forms/SearchField";
import Screen from "../../../Components/Screen";
import ScreenScroll from "../../../Components/ScreenScroll";
import EmptyState from "../../../Components/states/EmptyState";
import QueryView from "../../../Components/states/QueryView";
import { useRequestSync } from "../../../Queries/sync";
import { useTemplateFamilies } from "../../../Queries/templates";
import FirstSyncGate from "../../common/FirstSyncGate";
import RefusedEditList from "../common/RefusedEditList";
import FilteredFamilyList from "./FilteredFamilyList";
import LocalDraftNotices from "./LocalDraftNotices";

const ENTITIES = ["template", "templateArchive", "templateDeletion"];

const TemplateListScreen = ({ navigation }) => {
    const familiesQuery = useTemplateFamilies();
    const requestSync = useRequestSync();
    const [searchText, setSearchText] = useState("");
    const createAction = {
        icon: "plus",
        label: "New questionnaire",
        onPress: () => navigation.navigate("TemplateEditor"),
    };
    const notices = (
        <>
            <RefusedEditList entities={ENTITIES} />
            <LocalDraftNotices />
        </>
    );

    const renderFamilies = families =>
        families.length > 0 ? (
            <>
                <FilteredFamilyList
                    families={families}
                    searchText={searchText}
                    onClearSearch={() => setSearchText("")}
                    header={notices}
                    onRefresh={requestSync}
                />
                <FloatingButton {...createAction} />
            </>
        ) : (
            <ScreenScroll onRefresh={requestSync}>
                {notices}
                <EmptyState
                    icon="clipboard-list-outline"
                    title="No questionnaires yet"
                    message="Write the questions that auditors answer in a store, or paste a checklist that you already have."
                    action={createAction}
                />
            </ScreenScroll>
        );

    return (
        <Screen
            title="Questionnaires"
            headerContent={
                familiesQuery.data?.length > 0 && (
                    <SearchField
                        label="Search questionnaires"
                        value={searchText}
                        onChange={setSearchText}
                    />
                )
            }
        >
            <FirstSyncGate>
                <QueryView query={familiesQuery}>{renderFamilies}</QueryView>
            </FirstSyncGate>
        </Screen>
    );
};

export default TemplateListScreen;
