import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../Config/theme";
import OptionRow from "../forms/OptionRow";
import SearchField from "../forms/SearchField";
import NoResultsState from "../states/NoResultsState";
import { useSearchResults } from "../useSearchResults";
import BottomSheet from "./BottomSheet";

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 7;

const getOptionKey = option => String(option.value);
const getOptionText = option => `${option.label} ${option.description ?? ""}`;

const SearchableOptions = ({ options, renderOption }) => {
    const [searchText, setSearchText] = useState("");
    const matchingOptions = useSearchResults(
        options,
        getOptionText,
        searchText,
    );
    return (
        <>
            <View style={styles.search}>
                <SearchField
                    label="Search"
                    value={searchText}
                    onChange={setSearchText}
                />
            </View>
            <FlashList
                data={matchingOptions}
                keyExtractor={getOptionKey}
                renderItem={({ item }) => renderOption(item)}
                ListEmptyComponent={
                    <NoResultsState onClear={() => setSearchText("")} />
                }
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.list}
            />
        </>
    );
};

/** A single choice among `options`, each `{ value, label, description?, icon?, tone? }`. */
const SelectSheet = ({ title, options, value, onSelect, onClose }) => {
    const isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
    const renderOption = option => (
        <OptionRow
            label={option.label}
            description={option.description}
            icon={option.icon}
            tone={option.tone}
            isChecked={option.value === value}
            onPress={() => {
                onClose();
                onSelect(option.value);
            }}
        />
    );
    return (
        <BottomSheet
            title={title}
            onClose={onClose}
            isFullHeight={isSearchable}
        >
            {isSearchable ? (
                <SearchableOptions
                    options={options}
                    renderOption={renderOption}
                />
            ) : (
                <View>
                    {options.map(option => (
                        <View key={getOptionKey(option)}>
                            {renderOption(option)}
                        </View>
                    ))}
                </View>
            )}
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
    list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});

export default SelectSheet;
