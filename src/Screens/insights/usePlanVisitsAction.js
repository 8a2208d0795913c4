import { useNavigation } from "@react-navigation/native";
import { useHasModule } from "../../Queries/session";

/** Returns the `action` of an empty state that needs audits, if the user can plan visits. */
export const usePlanVisitsAction = () => {
    const navigation = useNavigation();
    const canPlanVisits = useHasModule("beat_plans");
    return (
        canPlanVisits && {
            label: "Plan visits",
            onPress: () => navigation.navigate("PlanDay"),
        }
    );
};
