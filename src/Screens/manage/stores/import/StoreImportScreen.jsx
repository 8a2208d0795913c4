import Card from "../../../../Components/Card";
import ListRow from "../../../../Components/ListRow";
import RowGroup from "../../../../Components/RowGroup";
import Screen from "../../../../Components/Screen";
import ScreenFooter from "../../../../Components/ScreenFooter";
import ScreenScroll from "../../../../Components/ScreenScroll";
import EmptyState from "../../../../Components/states/EmptyState";
import {
    IMPORT_LIMITS_TEXT,
    IMPORT_OFFLINE_TEXT,
} from "../../../../Domain/stores/importErrors";
import { useImportFile } from "../../../../Queries/storeImports";
import { useSyncStatus } from "../../../../Queries/sync";
import FileImport from "./FileImport";

const GUIDE_ROWS = [
    {
        icon: "map-marker-outline",
        tone: "info",
        title: "Each store needs",
        subtitle: "Store code, latitude and longitude",
    },
    {
        icon: "table-column-plus-after",
        tone: "indigo",
        title: "You can also include",
        subtitle:
            "Name, address, check-in radius, region, time zone and status",
    },
    {
        icon: "eye-check-outline",
        tone: "success",
        title: "You check it first",
        subtitle:
            "Nothing is saved until you confirm. A code you already use updates that store.",
    },
];

const StoreImportScreen = () => {
    const { file, pickFile } = useImportFile();
    const isOffline = useSyncStatus(status => status.isOffline);
    if (file) {
        return <FileImport key={file.uri} file={file} onPickFile={pickFile} />;
    }
    return (
        <Screen
            title="Import stores"
            footer={
                <ScreenFooter
                    hint={isOffline && IMPORT_OFFLINE_TEXT}
                    primary={{
                        label: "Choose a file",
                        icon: "folder-open-outline",
                        disabled: isOffline,
                        onPress: pickFile,
                    }}
                />
            }
        >
            <ScreenScroll>
                <EmptyState
                    icon="file-table-outline"
                    title="Add or update many stores"
                    message={`Choose a CSV or Excel (.xlsx) file of up to ${IMPORT_LIMITS_TEXT}.`}
                />
                <Card>
                    <RowGroup>
                        {GUIDE_ROWS.map(row => (
                            <ListRow key={row.title} {...row} />
                        ))}
                    </RowGroup>
                </Card>
            </ScreenScroll>
        </Screen>
    );
};

export default StoreImportScreen;
