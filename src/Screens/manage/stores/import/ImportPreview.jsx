import { Text } from "react-native";
import Card from "../../../../Components/Card";
import SelectField from "../../../../Components/forms/SelectField";
import ListRow from "../../../../Components/ListRow";
import Notice from "../../../../Components/Notice";
import RowGroup from "../../../../Components/RowGroup";
import ScreenScroll from "../../../../Components/ScreenScroll";
import { textStyles } from "../../../../Config/theme";
import { formatCoordinates } from "../../../../Domain/stores/coordinates";
import { IMPORT_FIELDS } from "../../../../Domain/stores/importFields";
import { joinDetails } from "../../../../Domain/text";
import ColumnField from "./ColumnField";
import EncodingCard from "./EncodingCard";
import ImportCounts from "./ImportCounts";
import RejectionsCard from "./RejectionsCard";

const renderSampleStore = store => (
    <ListRow
        key={store.code}
        icon="storefront-outline"
        title={store.name}
        subtitle={joinDetails(
            store.code,
            store.region,
            store.addressText,
            formatCoordinates(store),
        )}
    />
);

/** `settings` has the user's choices, which `preview` reflects only after it has loaded again. */
const ImportPreview = ({ preview, settings, onChange }) => {
    const sheetName = settings.sheetName ?? preview.sheetName;
    const mapping = { ...preview.mapping, ...settings.mapping };
    return (
        <ScreenScroll>
            {preview.sheetNames.length > 1 && (
                <Card>
                    <SelectField
                        label="Sheet"
                        hint={`This workbook has ${preview.sheetNames.length} sheets. Only this one is imported.`}
                        options={preview.sheetNames.map(name => ({
                            value: name,
                            label: name,
                        }))}
                        value={sheetName}
                        onChange={name =>
                            name !== sheetName && onChange({ sheetName: name })
                        }
                    />
                </Card>
            )}
            {Boolean(preview.encoding) &&
                preview.encodingSamples.length > 0 && (
                    <EncodingCard
                        preview={preview}
                        settings={settings}
                        onChange={onChange}
                    />
                )}
            {preview.mapping.code.length > 0 ? (
                <>
                    <Card title="What will change">
                        <ImportCounts summary={preview} />
                    </Card>
                    <RejectionsCard rejections={preview.rejections} />
                </>
            ) : (
                <Notice
                    tone="warning"
                    title="Which column has the store code?"
                    message="Choose it below to see what will change."
                />
            )}
            <Card title="Columns">
                <Text style={textStyles.secondary}>
                    A missing column or an empty cell never clears what a store
                    already has.
                </Text>
                {Object.entries(IMPORT_FIELDS).map(([name, field]) => (
                    <ColumnField
                        key={name}
                        field={field}
                        columns={preview.columns}
                        indexes={mapping[name]}
                        disabled={sheetName !== preview.sheetName}
                        onChange={indexes =>
                            onChange({
                                ...settings,
                                mapping: { ...mapping, [name]: indexes },
                            })
                        }
                    />
                ))}
            </Card>
            {preview.sampleStores.length > 0 && (
                <Card title="How they will look">
                    <RowGroup>
                        {preview.sampleStores.map(renderSampleStore)}
                    </RowGroup>
                </Card>
            )}
        </ScreenScroll>
    );
};

export default ImportPreview;
