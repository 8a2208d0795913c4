import { useNavigation } from "@react-navigation/native";
import { ActivityIndicator } from "react-native";
import Card from "../../../../Components/Card";
import ListRow from "../../../../Components/ListRow";
import ProgressBar from "../../../../Components/ProgressBar";
import Screen from "../../../../Components/Screen";
import ScreenFooter from "../../../../Components/ScreenFooter";
import ScreenScroll from "../../../../Components/ScreenScroll";
import EmptyState from "../../../../Components/states/EmptyState";
import { palette } from "../../../../Config/theme";
import { getImportErrorMessage } from "../../../../Domain/stores/importErrors";
import { formatCount, formatNumber } from "../../../../Domain/text";
import { useStoreCountSince } from "../../../../Queries/storeImports";
import ImportCounts from "./ImportCounts";
import RejectionsCard from "./RejectionsCard";

const STEP_COUNT = 2;

const StepProgress = ({
    stepNumber,
    stepFraction = 0,
    icon,
    title,
    detail,
}) => (
    <>
        <ListRow
            aria-live="polite"
            icon={icon}
            title={title}
            subtitle={`Step ${stepNumber} of ${STEP_COUNT} · ${detail}`}
            trailing={<ActivityIndicator color={palette.primary} aria-hidden />}
        />
        <ProgressBar fraction={(stepNumber - 1 + stepFraction) / STEP_COUNT} />
    </>
);

const ImportResult = ({ result }) => {
    const storeCount = result.newCount + result.updatedCount;
    const { data: receivedCount = 0 } = useStoreCountSince(result.importedAt);
    return (
        <>
            <Card>
                {receivedCount < storeCount ? (
                    <StepProgress
                        stepNumber={2}
                        stepFraction={receivedCount / storeCount}
                        icon="cloud-download-outline"
                        title="Saved. Updating this phone"
                        detail={`${formatNumber(receivedCount)} of ${formatCount(storeCount, "store")}`}
                    />
                ) : (
                    <ListRow
                        aria-live="polite"
                        icon="check-circle-outline"
                        tone="success"
                        title={`${formatCount(storeCount, "store")} imported`}
                        subtitle={
                            result.rejections.length > 0
                                ? "To add the rest, fix the rejected rows and import the file again."
                                : "Your team gets the changes at their next sync."
                        }
                    />
                )}
                <ImportCounts summary={result} />
            </Card>
            <RejectionsCard rejections={result.rejections} />
        </>
    );
};

/** Shows `storeImport`, the started mutation of `useStoreImport`. */
const ImportOutcome = ({ fileName, storeImport }) => {
    const navigation = useNavigation();
    const { data: result, error, isPending } = storeImport;
    const footer = error ? (
        <ScreenFooter
            secondary={{ label: "Back", onPress: storeImport.reset }}
            primary={{
                label: "Retry",
                icon: "refresh",
                onPress: () => storeImport.mutate(storeImport.variables),
            }}
        />
    ) : (
        <ScreenFooter
            primary={{
                label: isPending ? "Importing…" : "View stores",
                isBusy: isPending,
                onPress: () => navigation.popTo("StoreList"),
            }}
        />
    );
    return (
        <Screen title="Import stores" subtitle={fileName} footer={footer}>
            <ScreenScroll>
                {isPending && (
                    <Card>
                        <StepProgress
                            stepNumber={1}
                            icon="cloud-upload-outline"
                            title="Saving your stores"
                            detail="Keep the app open"
                        />
                    </Card>
                )}
                {result && <ImportResult result={result} />}
                {error && (
                    <EmptyState
                        icon="file-alert-outline"
                        tone="error"
                        title="The import wasn't confirmed"
                        message={`${getImportErrorMessage(error)} Retrying never adds a store twice.`}
                    />
                )}
            </ScreenScroll>
        </Screen>
    );
};

export default ImportOutcome;
