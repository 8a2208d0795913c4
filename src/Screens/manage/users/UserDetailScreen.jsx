import { Text } from "react-native";
import Avatar from "../../../Components/Avatar";
import Badge from "../../../Components/Badge";
import Card from "../../../Components/Card";
import DetailRow from "../../../Components/DetailRow";
import Divider from "../../../Components/Divider";
import ListRow from "../../../Components/ListRow";
import Row from "../../../Components/Row";
import Screen from "../../../Components/Screen";
import ScreenFooter from "../../../Components/ScreenFooter";
import ScreenScroll from "../../../Components/ScreenScroll";
import QueryView from "../../../Components/states/QueryView";
import { textStyles } from "../../../Config/theme";
import { ROLE_LABELS } from "../../../Domain/access";
import { getAdministeredRoles } from "../../../Domain/users/authority";
import {
    ACCOUNT_STATUS_BADGES,
    formatSyncTime,
    getAccountStatus,
    listModuleLabels,
} from "../../../Domain/users/display";
import { useCurrentUser } from "../../../Queries/session";
import {
    useUserAccount,
    useUserSyncTimes,
} from "../../../Queries/userAccounts";
import RefusedEditList from "../common/RefusedEditList";
import AccountActionsCard from "./AccountActionsCard";
import OpenWorkCard from "./OpenWorkCard";

const ProfileCard = ({ account }) => {
    const { data: syncTimes } = useUserSyncTimes();
    return (
        <Card>
            <ListRow
                leading={
                    <Avatar
                        name={account.name}
                        size={56}
                        tone={account.active ? "info" : "neutral"}
                    />
                }
                title={account.name}
                subtitle={account.email}
            />
            <Divider />
            <DetailRow label="Role" value={ROLE_LABELS[account.role]} />
            <DetailRow
                label="Status"
                value={ACCOUNT_STATUS_BADGES[getAccountStatus(account)].label}
            />
            {syncTimes && (
                <DetailRow
                    label="Last sync"
                    value={formatSyncTime(
                        syncTimes.syncTimesByUserId[account.id],
                    )}
                />
            )}
        </Card>
    );
};

const ModulesCard = ({ modules }) => (
    <Card title="Access">
        <Row>
            {listModuleLabels(modules).map(label => (
                <Badge key={label} label={label} tone="info" />
            ))}
            {modules.length === 0 && (
                <Text style={textStyles.secondary}>No features yet</Text>
            )}
        </Row>
    </Card>
);

const UserDetailScreen = ({ navigation, route }) => {
    const { userId } = route.params;
    const accountQuery = useUserAccount(userId);
    const canEdit = getAdministeredRoles(useCurrentUser()).includes(
        accountQuery.data?.role,
    );
    const footer = accountQuery.data && (
        <ScreenFooter
            hint={!canEdit && "Only an admin can change managers and admins."}
            primary={{
                label: "Edit user",
                icon: "pencil-outline",
                disabled: !canEdit,
                onPress: () => navigation.navigate("UserForm", { userId }),
            }}
        />
    );
    return (
        <Screen title="User" footer={footer}>
            <QueryView query={accountQuery}>
                {account => (
                    <ScreenScroll>
                        <RefusedEditList entityId={userId} />
                        <ProfileCard account={account} />
                        <OpenWorkCard account={account} />
                        <ModulesCard modules={account.modules} />
                        {canEdit && <AccountActionsCard account={account} />}
                    </ScreenScroll>
                )}
            </QueryView>
        </Screen>
    );
};

export default UserDetailScreen;
