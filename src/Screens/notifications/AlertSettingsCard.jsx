import Card from "../../Components/Card";
import OptionRow from "../../Components/forms/OptionRow";
import ListRow from "../../Components/ListRow";
import { useShowError } from "../../Components/overlays/SnackbarProvider";
import RowGroup from "../../Components/RowGroup";
import { useEmailAlertPreference } from "../../Queries/notifications";
import { useNotificationPermission } from "./useNotificationPermission";

const PERMISSION_DESCRIPTIONS = {
    granted: "On while the app is open",
    denied: "Off. Tap to allow notifications.",
    blocked: "Off. Allow notifications in Settings.",
    unavailable: "Not available on this phone",
};

const AlertSettingsCard = () => {
    const showError = useShowError();
    const [permissionStatus, changePermission] = useNotificationPermission();
    const [isEmailEnabled, setEmailEnabled] = useEmailAlertPreference();
    return (
        <Card title="Notifications">
            <RowGroup>
                <ListRow
                    title="Alert banners"
                    subtitle={PERMISSION_DESCRIPTIONS[permissionStatus]}
                    onPress={() => changePermission().catch(showError)}
                />
                <OptionRow
                    label="E-mail unread alerts"
                    description="Sent when an alert is unread for 15 minutes"
                    role="switch"
                    isChecked={isEmailEnabled}
                    onPress={() =>
                        setEmailEnabled(!isEmailEnabled).catch(showError)
                    }
                />
            </RowGroup>
        </Card>
    );
};

export default AlertSettingsCard;
