import { useState } from "react";
import Badge from "../../../Components/Badge";
import Button from "../../../Components/Button";
import Card from "../../../Components/Card";
import CardActions from "../../../Components/CardActions";
import ListRow from "../../../Components/ListRow";
import Notice from "../../../Components/Notice";
import RecordList from "../../../Components/RecordList";
import Screen from "../../../Components/Screen";
import EmptyState from "../../../Components/states/EmptyState";
import QueryView from "../../../Components/states/QueryView";
import { formatDuration } from "../../../Domain/dates";
import { formatNumber } from "../../../Domain/text";
import { useOverview } from "../../../Queries/overview";
import { useStoreRecord } from "../../../Queries/stores";
import { useUserRecord } from "../../../Queries/users";
import ArchiveAuditSheet from "../../audits/ArchiveAuditSheet";
import ScoreRing from "../../audits/ScoreRing";
import { useCurrentTime } from "../../common/useCurrentTime";

const RejectedAuditCard = ({ audit, now, onOpen, onArchive }) => {
    const { data: store } = useStoreRecord(audit.storeId);
    const { data: auditor } = useUserRecord(audit.auditorId);
    return (
        <Card>
            <ListRow
                leading={<ScoreRing audit={audit} />}
                title={store?.name}
                subtitle={auditor?.name}
                onPress={onOpen}
            />
            <CardActions justifyContent="space-between">
                <Badge
                    tone="error"
                    label={`Rejected ${formatDuration(now - Date.parse(audit.reviewedAt))} ago`}
                />
                <Button
                    variant="text"
                    icon="archive-outline"
                    label="Archive"
                    aria-label={`Archive the audit of ${store?.name}`}
                    onPress={onArchive}
                />
            </CardActions>
        </Card>
    );
};

const RejectedAuditsScreen = ({ navigation }) => {
    const now = useCurrentTime();
    const overviewQuery = useOverview();
    const [archivingAuditId, setArchivingAuditId] = useState(null);
    const renderAudit = audit => (
        <RejectedAuditCard
            audit={audit}
            now={now}
            onOpen={() =>
                navigation.navigate("AuditSummary", { auditId: audit.id })
            }
            onArchive={() => setArchivingAuditId(audit.id)}
        />
    );
    return (
        <Screen
            title="Rejected audits"
            subtitle="Waiting for a fix, oldest first"
        >
            <QueryView query={overviewQuery}>
                {({ oldestRejectedAudits: audits, rejectedAuditCount }) => (
                    <RecordList
                        items={audits}
                        renderItem={renderAudit}
                        onRefresh={overviewQuery.refetch}
                        header={
                            rejectedAuditCount > audits.length && (
                                <Notice
                                    message={`These are the oldest of ${formatNumber(rejectedAuditCount)}. More appear as they are fixed or archived.`}
                                />
                            )
                        }
                        emptyState={
                            <EmptyState
                                icon="clipboard-check-outline"
                                tone="success"
                                title="No rejected audits"
                                message="An audit that QC rejects stays here until its auditor fixes it."
                            />
                        }
                    />
                )}
            </QueryView>
            {archivingAuditId && (
                <ArchiveAuditSheet
                    auditId={archivingAuditId}
                    onClose={() => setArchivingAuditId(null)}
                />
            )}
        </Screen>
    );
};

export default RejectedAuditsScreen;
