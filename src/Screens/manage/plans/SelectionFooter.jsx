import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import ActionSheet from "../../../Components/overlays/ActionSheet";
import { useConfirm } from "../../../Components/overlays/ConfirmProvider";
import { useSnackbar } from "../../../Components/overlays/SnackbarProvider";
import ScreenFooter from "../../../Components/ScreenFooter";
import { validateVisitCount } from "../../../Domain/plans/visitSelection";
import { formatCount } from "../../../Domain/text";
import { listVisitDependencies } from "../../../Queries/plans";
import SelectionTargetSheet from "./SelectionTargetSheet";

const RESULT_TEXTS = {
    cancel: "cancelled",
    reassign: "reassigned",
    copy: "copied",
};

/** The actions on the selected `visits`, which are in date order. */
const SelectionFooter = ({ edit, view, visits }) => {
    const navigation = useNavigation();
    const requestConfirmation = useConfirm();
    const showSnackbar = useSnackbar();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const [targetAction, setTargetAction] = useState(null);
    const countText = formatCount(visits.length, "visit");
    const countError = validateVisitCount(visits.length);

    const saveChange = async (change, changedCount) => {
        await edit.saveEdit(
            { ...change, visitIds: visits.map(visit => visit.id) },
            { dependsOn: listVisitDependencies(visits, change.assigneeId) },
        );
        showSnackbar(
            `${formatCount(changedCount, "visit")} ${RESULT_TEXTS[change.action]}`,
        );
        navigation.goBack();
    };

    const confirmCancel = async () => {
        const isConfirmed = await requestConfirmation({
            title: `Cancel ${countText}?`,
            message:
                "Each auditor is told once. An audit that they have already finished offline is still accepted.",
            confirmLabel: `Cancel ${countText}`,
            cancelLabel: "Keep",
            isDestructive: true,
        });
        if (isConfirmed) {
            await saveChange({ action: "cancel" }, visits.length);
        }
    };

    const actions = [
        {
            icon: "account-switch-outline",
            label: "Reassign",
            description: "Move to another auditor or date",
            onPress: () => setTargetAction("reassign"),
        },
        {
            icon: "content-copy",
            label: "Copy",
            description: "Plan again on another date",
            onPress: () => setTargetAction("copy"),
        },
        {
            icon: "calendar-remove-outline",
            tone: "error",
            label: "Cancel visits",
            description: "Take off the auditors' plans",
            onPress: confirmCancel,
        },
    ];

    return (
        <>
            <ScreenFooter
                hint={countError}
                primary={{
                    label:
                        visits.length > 0
                            ? `Change ${countText}`
                            : "Change visits",
                    disabled: Boolean(countError),
                    onPress: () => setIsMenuOpen(true),
                }}
            />
            {isMenuOpen && (
                <ActionSheet
                    title={countText}
                    actions={actions}
                    onClose={() => setIsMenuOpen(false)}
                />
            )}
            {targetAction && !countError && (
                <SelectionTargetSheet
                    action={targetAction}
                    initialChange={edit.values}
                    view={view}
                    visits={visits}
                    onSave={saveChange}
                    onClose={() => setTargetAction(null)}
                />
            )}
        </>
    );
};

export default SelectionFooter;
