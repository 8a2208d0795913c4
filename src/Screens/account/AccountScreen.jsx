import Avatar from "../../Components/Avatar";
import Card from "../../Components/Card";
import DetailRow from "../../Components/DetailRow";
import Divider from "../../Components/Divider";
import ListRow from "../../Components/ListRow";
import { useConfirm } from "../../Components/overlays/ConfirmProvider";
import RowGroup from "../../Components/RowGroup";
import Screen from "../../Components/Screen";
import ScreenFooter from "../../Components/ScreenFooter";
import ScreenScroll from "../../Components/ScreenScroll";
import { ROLE_LABELS } from "../../Domain/access";
import { formatServerUrl } from "../../Domain/serverUrl";
import { formatCount } from "../../Domain/text";
import { useOrganisationSettings } from "../../Queries/organisation";
import {
    useCurrentUser,
    useSessionController,
    useSessionState,
} from "../../Queries/session";
import { useUnsyncedCounts } from "../../Queries/sync";
import { useServices } from "../../Services/ServicesContext";
import AlertSettingsCard from "../notifications/AlertSettingsCard";

const describeUnsyncedWork = ({ itemCount, draftCount }) =>
    [
        itemCount > 0 && formatCount(itemCount, "unsent change"),
        draftCount > 0 && formatCount(draftCount, "draft"),
    ]
        .filter(Boolean)
        .join(" and ");

const AccountScreen = ({ navigation }) => {
    const { config } = useServices();
    const { signOut } = useSessionController();
    const requestConfirmation = useConfirm();
    const user = useCurrentUser();
    const serverUrl = useSessionState(state => state.serverUrl);
    const { data: organisation } = useOrganisationSettings();
    const { data: unsyncedCounts } = useUnsyncedCounts();
    const unsyncedWork = unsyncedCounts && describeUnsyncedWork(unsyncedCounts);

    const confirmSignOut = async () => {
        const request = {
            title: "Sign out with unsent work?",
            message: `This phone has ${unsyncedWork}. Your work stays here, but can't reach the server until you sign in again.`,
            confirmLabel: "Sign out",
            isDestructive: true,
        };
        if (!unsyncedWork || (await requestConfirmation(request))) {
            await signOut();
        }
    };

    const signOutButton = {
        label: "Sign out",
        icon: "logout",
        variant: "dangerOutline",
        onPress: confirmSignOut,
    };
    return (
        <Screen
            title="Account"
            footer={<ScreenFooter primary={signOutButton} />}
        >
            <ScreenScroll>
                <Card>
                    <ListRow
                        leading={<Avatar name={user.name} size={56} />}
                        title={user.name}
                        subtitle={user.email}
                    />
                    <Divider />
                    <DetailRow label="Role" value={ROLE_LABELS[user.role]} />
                    {organisation && (
                        <DetailRow
                            label="Organisation"
                            value={organisation.name}
                        />
                    )}
                </Card>
                <Card>
                    <RowGroup>
                        <ListRow
                            icon="cloud-sync-outline"
                            title="Sync center"
                            subtitle={unsyncedWork || "Everything is sent"}
                            onPress={() => navigation.navigate("SyncCenter")}
                        />
                        <ListRow
                            icon="lock-outline"
                            tone="indigo"
                            title="Change password"
                            onPress={() =>
                                navigation.navigate("ChangePassword")
                            }
                        />
                    </RowGroup>
                </Card>
                <AlertSettingsCard />
                <Card title="About">
                    <DetailRow
                        label="Server"
                        value={formatServerUrl(serverUrl)}
                    />
                    <DetailRow
                        label="Version"
                        value={`Aislemark ${config.appVersion}`}
                    />
                </Card>
            </ScreenScroll>
        </Screen>
    );
};

export default AccountScreen;
