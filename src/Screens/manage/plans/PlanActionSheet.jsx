import { useNavigation } from "@react-navigation/native";
import ActionSheet from "../../../Components/overlays/ActionSheet";
import { useConfirm } from "../../../Components/overlays/ConfirmProvider";
import { useSnackbar } from "../../../Components/overlays/SnackbarProvider";
import { pickVisitInput } from "../../../Domain/plans/planFormValues";
import { canCancelVisit } from "../../../Domain/plans/visitSelection";
import { formatCount } from "../../../Domain/text";
import { useDeletePlan } from "../../../Queries/plans";

const PlanActionSheet = ({ plan, now, onClose }) => {
    const navigation = useNavigation();
    const requestConfirmation = useConfirm();
    const showSnackbar = useSnackbar();
    const deletePlan = useDeletePlan();
    const cancellableCount = plan.visits.filter(visit =>
        canCancelVisit(visit, visit.assignee, now),
    ).length;

    const confirmDeletion = async () => {
        const hasStartedVisits = cancellableCount < plan.visits.length;
        const isConfirmed = await requestConfirmation({
            title: "Delete this plan?",
            message: `${formatCount(cancellableCount, "visit")} will be cancelled, and the auditor will be told.${hasStartedVisits ? " Visits that have started stay." : ""}`,
            confirmLabel: "Delete",
            isDestructive: true,
        });
        if (isConfirmed) {
            await deletePlan(plan);
            showSnackbar(`${formatCount(cancellableCount, "visit")} cancelled`);
            navigation.goBack();
        }
    };

    const copyAction = {
        icon: "content-copy",
        label: "Copy plan",
        description: "The same stores, for another day or auditor",
        onPress: () =>
            navigation.navigate("PlanForm", {
                assigneeId: plan.assigneeId,
                visits: plan.visits.map(pickVisitInput),
            }),
    };
    const selectAction = {
        icon: "account-switch-outline",
        label: "Reassign or cancel visits",
        description: "Choose among the planned and missed ones",
        onPress: () =>
            navigation.navigate("VisitSelection", {
                assigneeId: plan.assigneeId,
                fromDate: plan.date,
                toDate: plan.date,
                status: null,
            }),
    };
    const deleteAction = {
        icon: "trash-can-outline",
        tone: "error",
        label: "Delete plan",
        onPress: confirmDeletion,
    };
    return (
        <ActionSheet
            title="Plan actions"
            actions={
                cancellableCount > 0
                    ? [copyAction, selectAction, deleteAction]
                    : [copyAction]
            }
            onClose={onClose}
        />
    );
};

export default PlanActionSheet;
