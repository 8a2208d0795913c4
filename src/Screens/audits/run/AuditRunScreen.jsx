import Screen from "../../../Components/Screen";
import EmptyState from "../../../Components/states/EmptyState";
import QueryFallbackScreen from "../../../Components/states/QueryFallbackScreen";
import QueryView from "../../../Components/states/QueryView";
import { useAuditEditor, useDraftRecords } from "../../../Queries/auditDrafts";
import DraftEditor from "./DraftEditor";

// Mounted only while the draft is editable, so an editor never outlives a submission.
const DraftEditorLoader = ({ auditId, ...editorProps }) => {
    const query = useAuditEditor(auditId);
    return query.data ? (
        <DraftEditor editor={query.data} {...editorProps} />
    ) : (
        <QueryFallbackScreen title="Audit" query={query} />
    );
};

const AuditRunScreen = ({ navigation, route }) => {
    const { auditId, correction } = route.params;
    const query = useDraftRecords(auditId);
    if (query.data && !query.data.isSubmitted) {
        return (
            <DraftEditorLoader
                auditId={auditId}
                records={query.data}
                correction={correction}
            />
        );
    }
    return (
        <Screen title="Audit">
            <QueryView query={query}>
                {() => (
                    <EmptyState
                        icon="clipboard-check-outline"
                        tone="success"
                        title="This audit has been submitted"
                        action={{
                            label: "View summary",
                            onPress: () =>
                                navigation.replace("AuditSummary", { auditId }),
                        }}
                    />
                )}
            </QueryView>
        </Screen>
    );
};

export default AuditRunScreen;
