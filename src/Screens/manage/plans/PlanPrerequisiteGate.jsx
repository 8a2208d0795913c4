import { useNavigation } from "@react-navigation/native";
import ScreenScroll from "../../../Components/ScreenScroll";
import EmptyState from "../../../Components/states/EmptyState";
import { hasModule } from "../../../Domain/access";
import { useSetUpProgress } from "../../../Queries/plans";
import { useCurrentUser } from "../../../Queries/session";
import { PREREQUISITE_STEPS } from "./setUpSteps";

/** While `isEnabled`, replaces `children` with the first set-up step that planning still needs. */
const PlanPrerequisiteGate = ({ isEnabled, children }) => {
    const navigation = useNavigation();
    const user = useCurrentUser();
    const { data: progress } = useSetUpProgress();
    const step =
        isEnabled &&
        progress &&
        PREREQUISITE_STEPS.find(({ key }) => !progress[key]);
    if (!step) {
        return children;
    }

    const isPermitted = hasModule(user, step.module);
    return (
        <ScreenScroll>
            <EmptyState
                icon={step.icon}
                title={`${step.title} first`}
                message={`A plan needs a store, a questionnaire and an auditor.${isPermitted ? "" : " Ask your admin to do this."}`}
                action={
                    isPermitted && {
                        label: step.title,
                        onPress: () => navigation.navigate(step.routeName),
                    }
                }
            />
        </ScreenScroll>
    );
};

export default PlanPrerequisiteGate;
