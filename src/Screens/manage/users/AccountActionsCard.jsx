import ActionRow from "../../../Components/ActionRow";
import Card from "../../../Components/Card";
import ListRow from "../../../Components/ListRow";
import { useConfirm } from "../../../Components/overlays/ConfirmProvider";
import { useSnackbar } from "../../../Components/overlays/SnackbarProvider";
import RowGroup from "../../../Components/RowGroup";
import { getErrorMessage } from "../../../Domain/errorMessages";
import { useCurrentUser } from "../../../Queries/session";
import { useRecordOutboxItems, useSyncStatus } from "../../../Queries/sync";
import {
    useAccountActions,
    useAccountChangeCheck,
} from "../../../Queries/userAccounts";

/** With `errorCode`, the row is disabled and says why. */
const AccountActionRow = ({ errorCode, onPress, ...rowProps }) =>
    errorCode ? (
        <ListRow
            {...rowProps}
            tone="neutral"
            subtitle={getErrorMessage({ code: errorCode })}
        />
    ) : (
        <ActionRow {...rowProps} onPress={onPress} />
    );

const isQueuedInvitation = ({ entity, op, state }) =>
    state === "pending" && (op === "create" || entity === "userInvitation");

const AccountActionsCard = ({ account }) => {
    const requestConfirmation = useConfirm();
    const showSnackbar = useSnackbar();
    const findErrorCode = useAccountChangeCheck();
    const { setActive, resendInvitation } = useAccountActions(account.id);
    const { data: queuedItems } = useRecordOutboxItems(account.id);
    const isOffline = useSyncStatus(status => status.isOffline);
    const isOwnAccount = useCurrentUser().id === account.id;

    const confirmDeactivation = async () => {
        const subject = isOwnAccount ? "You" : "They";
        const timing = isOffline ? "once this phone is back online" : "at once";
        const isConfirmed = await requestConfirmation({
            title: `Deactivate ${isOwnAccount ? "your own account" : account.name}?`,
            message: `${subject} will be signed out ${timing}, and unsent work can't sync until the account is restored. Past audits and tickets are kept.`,
            confirmLabel: "Deactivate",
            isDestructive: true,
        });
        if (isConfirmed) {
            await setActive(false);
            showSnackbar(
                isOffline
                    ? `${account.name} will be deactivated ${timing}`
                    : `${account.name} is deactivated`,
            );
        }
    };

    const restoreAccount = async () => {
        await setActive(true);
        showSnackbar(`${account.name} is restored`);
    };

    const enqueueInvitation = async () => {
        await resendInvitation();
        showSnackbar(`A new code will go to ${account.email}`);
    };

    const invitationRow = queuedItems?.some(isQueuedInvitation) ? (
        <ListRow
            icon="email-sync-outline"
            tone="warning"
            title="Invitation waiting to be sent"
            subtitle="It goes out when this phone syncs"
        />
    ) : (
        <AccountActionRow
            icon="email-fast-outline"
            title="Resend invitation"
            subtitle="The earlier code stops working"
            onPress={enqueueInvitation}
        />
    );
    const errorCode = findErrorCode(account, {
        ...account,
        active: !account.active,
    });
    return (
        <Card>
            <RowGroup>
                {account.active && account.isInvited && invitationRow}
                {account.active ? (
                    <AccountActionRow
                        icon="account-off-outline"
                        tone="error"
                        title="Deactivate user"
                        subtitle="Ends access and keeps the history"
                        errorCode={errorCode}
                        onPress={confirmDeactivation}
                    />
                ) : (
                    <AccountActionRow
                        icon="account-check-outline"
                        tone="success"
                        title="Restore user"
                        subtitle="Gives their access back"
                        errorCode={errorCode}
                        onPress={restoreAccount}
                    />
                )}
            </RowGroup>
        </Card>
    );
};

export default AccountActionsCard;
