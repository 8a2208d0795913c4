import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import ChipGroup from "../../../Components/ChipGroup";
import FilterBar from "../../../Components/FilterBar";
import RecordList from "../../../Components/RecordList";
import NoResultsState from "../../../Components/states/NoResultsState";
import { useSearchResults } from "../../../Components/useSearchResults";
import { sortBy } from "../../../Domain/arrays";
import FamilyCard from "./FamilyCard";

const FILTERS = [
    { value: "all", label: "All", matchesFamily: () => true },
    {
        value: "published",
        label: "Published",
        matchesFamily: family => family.current && !family.isArchived,
    },
    {
        value: "draft",
        label: "Drafts",
        matchesFamily: family => family.draft && !family.isArchived,
    },
    {
        value: "archived",
        label: "Archived",
        matchesFamily: family => family.isArchived,
    },
];

const getFamilyText = family => `${family.name} ${family.latest.name}`;

const FilteredFamilyList = ({
    families,
    searchText,
    onClearSearch,
    ...listProps
}) => {
    const navigation = useNavigation();
    const [status, setStatus] = useState("all");
    const { matchesFamily } = FILTERS.find(({ value }) => value === status);
    const matchingFamilies = useSearchResults(
        families,
        getFamilyText,
        searchText,
    ).filter(matchesFamily);

    const clearFilters = () => {
        onClearSearch();
        setStatus("all");
    };
    const renderFamily = family => (
        <FamilyCard
            family={family}
            onPress={() =>
                navigation.navigate("TemplateDetail", { familyId: family.id })
            }
        />
    );

    return (
        <>
            <FilterBar>
                <ChipGroup
                    label="Status"
                    options={FILTERS}
                    value={status}
                    onChange={setStatus}
                />
            </FilterBar>
            <RecordList
                items={sortBy(matchingFamilies, family =>
                    Number(family.isArchived),
                )}
                renderItem={renderFamily}
                emptyState={<NoResultsState onClear={clearFilters} />}
                {...listProps}
            />
        </>
    );
};

export default FilteredFamilyList;
