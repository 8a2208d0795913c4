import { useState } from "react";
import { Text, View } from "react-native";
import OptionRow from "../../../../Components/forms/OptionRow";
import PickerField from "../../../../Components/forms/PickerField";
import BottomSheet from "../../../../Components/overlays/BottomSheet";
import SelectSheet from "../../../../Components/overlays/SelectSheet";
import ScreenFooter from "../../../../Components/ScreenFooter";
import { textStyles } from "../../../../Config/theme";
import { toggleValue } from "../../../../Domain/arrays";
import { joinDetails } from "../../../../Domain/text";

const NO_COLUMN_LABEL = "No column";

const JoinedColumnsSheet = ({ title, options, indexes, onSelect, onClose }) => {
    const [selectedIndexes, setSelectedIndexes] = useState(indexes);
    const applySelection = () => {
        onClose();
        onSelect(selectedIndexes);
    };
    const selectionText = selectedIndexes
        .map(index => options[index].label)
        .join(" + ");
    return (
        <BottomSheet
            title={title}
            onClose={onClose}
            footer={
                <ScreenFooter
                    hint={selectionText || NO_COLUMN_LABEL}
                    primary={{ label: "Apply", onPress: applySelection }}
                />
            }
        >
            <Text style={textStyles.secondary}>
                Columns are joined in the order you tick them.
            </Text>
            <View>
                {options.map(({ value, label, description }) => (
                    <OptionRow
                        key={value}
                        role="checkbox"
                        label={label}
                        description={description}
                        isChecked={selectedIndexes.includes(value)}
                        onPress={() =>
                            setSelectedIndexes(
                                toggleValue(selectedIndexes, value),
                            )
                        }
                    />
                ))}
            </View>
        </BottomSheet>
    );
};

const SingleColumnSheet = ({ options, indexes, onSelect, ...sheetProps }) => (
    <SelectSheet
        {...sheetProps}
        options={[{ value: null, label: NO_COLUMN_LABEL }, ...options]}
        value={indexes[0] ?? null}
        onSelect={index => onSelect(index === null ? [] : [index])}
    />
);

const describeSamples = columns =>
    columns.length === 1
        ? joinDetails(...columns[0].samples)
        : joinDetails(...columns.map(column => column.samples[0]));

/** Selects the `indexes` of the file's `columns` that fill `field`, one of `IMPORT_FIELDS`. */
const ColumnField = ({ field, columns, indexes, disabled, onChange }) => {
    const [isOpen, setIsOpen] = useState(false);
    const Sheet = field.joinsColumns ? JoinedColumnsSheet : SingleColumnSheet;
    const selectedColumns = indexes.map(index => columns[index]);
    const hasColumn = indexes.length > 0;
    const options = columns.map((column, index) => ({
        value: index,
        label: column.label,
        description: describeSamples([column]),
    }));
    return (
        <>
            <PickerField
                label={field.label}
                placeholder={NO_COLUMN_LABEL}
                valueLabel={
                    hasColumn
                        ? selectedColumns
                              .map(column => column.label)
                              .join(" + ")
                        : undefined
                }
                hint={
                    hasColumn
                        ? describeSamples(selectedColumns)
                        : field.defaultText
                }
                disabled={disabled}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet
                    title={field.label}
                    options={options}
                    indexes={indexes}
                    onSelect={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
};

export default ColumnField;
