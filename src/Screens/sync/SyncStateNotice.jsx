import { useNavigation } from "@react-navigation/native";
import Notice from "../../Components/Notice";

const NOTICES = {
    pending: {
        icon: "cloud-upload-outline",
        title: "Waiting to sync",
        message:
            "It's saved on this phone, and is sent while the app is open and connected.",
    },
    failed: {
        tone: "error",
        title: "Couldn't be sent",
        message: "Nothing is lost. See what went wrong and send it again.",
    },
};

const SyncStateNotice = ({ syncState }) => {
    const navigation = useNavigation();
    return (
        <Notice
            {...NOTICES[syncState]}
            action={{
                label: "Open Sync center",
                onPress: () => navigation.navigate("SyncCenter"),
            }}
        />
    );
};

export default SyncStateNotice;
