import { useState } from "react";
import Screen from "../../../../Components/Screen";
import ScreenFooter from "../../../../Components/ScreenFooter";
import ScreenScroll from "../../../../Components/ScreenScroll";
import EmptyState from "../../../../Components/states/EmptyState";
import Skeleton from "../../../../Components/states/Skeleton";
import { isRefusal } from "../../../../Domain/AppError";
import {
    getImportErrorMessage,
    IMPORT_OFFLINE_TEXT,
} from "../../../../Domain/stores/importErrors";
import { formatCount } from "../../../../Domain/text";
import {
    useImportPreview,
    useStoreImport,
} from "../../../../Queries/storeImports";
import { useSyncStatus } from "../../../../Queries/sync";
import EncodingCard from "./EncodingCard";
import ImportOutcome from "./ImportOutcome";
import ImportPreview from "./ImportPreview";

const countChanges = preview => preview.newCount + preview.updatedCount;

const getDisabledReason = ({ data: preview, isFetching }, isOffline) => {
    if (isFetching) {
        return "Checking the file…";
    }
    if (isOffline) {
        return IMPORT_OFFLINE_TEXT;
    }
    if (preview.mapping.code.length === 0) {
        return "Choose the column with the store code.";
    }
    return countChanges(preview) === 0
        ? "There are no stores to add or update."
        : undefined;
};

const PreviewFooter = ({ previewQuery, onImport, onPickFile }) => {
    const isOffline = useSyncStatus(status => status.isOffline);
    if (previewQuery.error) {
        return (
            <ScreenFooter
                primary={{ label: "Choose another file", onPress: onPickFile }}
            />
        );
    }
    const disabledReason = getDisabledReason(previewQuery, isOffline);
    return (
        <ScreenFooter
            hint={disabledReason}
            secondary={{ label: "Change file", onPress: onPickFile }}
            primary={{
                label: disabledReason
                    ? "Import"
                    : `Import ${formatCount(countChanges(previewQuery.data), "store")}`,
                disabled: Boolean(disabledReason),
                onPress: onImport,
            }}
        />
    );
};

/** The preview of `file`, then the progress and the result of its import. */
const FileImport = ({ file, onPickFile }) => {
    const [settings, setSettings] = useState({});
    const previewQuery = useImportPreview(file, settings);
    const storeImport = useStoreImport(file);
    if (!storeImport.isIdle) {
        return <ImportOutcome fileName={file.name} storeImport={storeImport} />;
    }

    const getErrorAction = error => {
        if (!isRefusal(error)) {
            return {
                label: "Retry",
                icon: "refresh",
                onPress: previewQuery.refetch,
            };
        }
        return (
            settings.sheetName && {
                label: "Use another sheet",
                onPress: () => setSettings({}),
            }
        );
    };

    const { data: preview, error } = previewQuery;
    return (
        <Screen
            title="Check the import"
            subtitle={file.name}
            footer={
                <PreviewFooter
                    previewQuery={previewQuery}
                    onImport={() => storeImport.mutate(settings)}
                    onPickFile={onPickFile}
                />
            }
        >
            {preview ? (
                <ImportPreview
                    preview={preview}
                    settings={settings}
                    onChange={setSettings}
                />
            ) : (
                <ScreenScroll>
                    {error ? (
                        <EmptyState
                            icon="file-alert-outline"
                            tone="error"
                            title="Couldn't check this file"
                            message={getImportErrorMessage(error)}
                            action={getErrorAction(error)}
                        />
                    ) : (
                        <Skeleton />
                    )}
                    {error?.code === "import_unknown_encoding" && (
                        <EncodingCard
                            settings={settings}
                            onChange={setSettings}
                        />
                    )}
                </ScreenScroll>
            )}
        </Screen>
    );
};

export default FileImport;
