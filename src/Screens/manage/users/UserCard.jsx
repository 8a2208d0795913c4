import { useNavigation } from "@react-navigation/native";
import Avatar from "../../../Components/Avatar";
import Badge from "../../../Components/Badge";
import Card from "../../../Components/Card";
import ListRow from "../../../Components/ListRow";
import { ROLE_LABELS } from "../../../Domain/access";
import {
    ACCOUNT_STATUS_BADGES,
    formatSyncTime,
    getAccountStatus,
} from "../../../Domain/users/display";

/** `syncTimesByUserId` is undefined until the phone has read it from the server. */
const UserCard = ({ account, syncTimesByUserId }) => {
    const navigation = useNavigation();
    const status = getAccountStatus(account);
    const isActive = status === "active";
    const detail =
        isActive && syncTimesByUserId
            ? `Last sync: ${formatSyncTime(syncTimesByUserId[account.id])}`
            : account.email;
    return (
        <Card
            onPress={() =>
                navigation.navigate("UserDetail", { userId: account.id })
            }
        >
            <ListRow
                leading={
                    <Avatar
                        name={account.name}
                        tone={isActive ? "info" : "neutral"}
                    />
                }
                title={account.name}
                titleLineCount={2}
                hasChevron={isActive}
                subtitle={`${ROLE_LABELS[account.role]}\n${detail}`}
                trailing={
                    !isActive && <Badge {...ACCOUNT_STATUS_BADGES[status]} />
                }
            />
        </Card>
    );
};

export default UserCard;
