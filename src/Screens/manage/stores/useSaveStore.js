import { useNavigation } from "@react-navigation/native";
import { useConfirm } from "../../../Components/overlays/ConfirmProvider";
import { selectChangedFields } from "../../../Domain/stores/storeForm";
import { formatCount } from "../../../Domain/text";
import { useOpenVisitCount } from "../../../Queries/plans";
import { useCloseSavedForm } from "../../common/useCloseSavedForm";

/** Returns `saveStore(payload)`, which queues what differs from `edit.record` and closes the form. */
export const useSaveStore = (edit, hasUnsavedChanges) => {
    const navigation = useNavigation();
    const requestConfirmation = useConfirm();
    const closeSavedForm = useCloseSavedForm(hasUnsavedChanges);
    const { data: openVisitCount } = useOpenVisitCount({ storeId: edit.id });

    const saveAndClose = async (changes, message) => {
        // An empty update would still make other managers' edits conflict.
        await (Object.keys(changes).length > 0
            ? edit.saveEdit(changes)
            : edit.discardRefusedEdit());
        closeSavedForm(message);
    };

    const offerOpenVisits = async () => {
        const isAccepted = await requestConfirmation({
            title: `${formatCount(openVisitCount, "visit")} still planned`,
            message: `${edit.record.name} stays on auditors' plans until you cancel its visits.`,
            confirmLabel: "Review visits",
            cancelLabel: "Not now",
        });
        if (isAccepted) {
            navigation.navigate("VisitSelection", { storeId: edit.id });
        }
    };

    const deactivateStore = async changes => {
        const isConfirmed = await requestConfirmation({
            title: `Deactivate ${edit.record.name}?`,
            message:
                "It can't be added to new plans. Its audits and tickets are kept, and you can restore it later.",
            confirmLabel: "Deactivate",
            isDestructive: true,
        });
        if (!isConfirmed) {
            return;
        }
        await saveAndClose(changes, "Store deactivated");
        if (openVisitCount > 0) {
            await offerOpenVisits();
        }
    };

    return payload => {
        if (edit.isNew) {
            return saveAndClose(payload, "Store added");
        }
        const changes = selectChangedFields(payload, edit.record);
        return changes.active === false
            ? deactivateStore(changes)
            : saveAndClose(
                  changes,
                  changes.active ? "Store restored" : "Store saved",
              );
    };
};
