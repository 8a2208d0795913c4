import { useNavigation } from "@react-navigation/native";
import EmptyState from "../../../Components/states/EmptyState";
import { useHasModule } from "../../../Queries/session";

const NoAuditsState = () => {
    const navigation = useNavigation();
    const hasVisitsModule = useHasModule("visits");
    return (
        <EmptyState
            icon="clipboard-check-outline"
            title="No audits yet"
            message="Your drafts and your audits of the last 30 days appear here."
            action={
                hasVisitsModule && {
                    label: "View plan",
                    onPress: () => navigation.navigate("Plan"),
                }
            }
        />
    );
};

export default NoAuditsState;
