import { useNavigation } from "@react-navigation/native";
import { useConfirm } from "../../../Components/overlays/ConfirmProvider";
import { selectChangedFields } from "../../../Domain/stores/storeForm";
import { formatCount } from "../../../Domain/text";
import { useOpenVisitCount } from "../../../Queries/plans";
import { useCloseSavedForm } from "../../common/useCloseSavedForm";

const describeDeactivation = openVisitCount => {
    const effects =
        "It can't be added to new plans. Its audits and tickets are kept, and you can restore it later.";
    return openVisitCount > 0
        ? `${effects} It still has ${formatCount(openVisitCount, "planned visit")}, which you can cancel next.`
        : effects;
};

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

    const deactivateStore = async changes => {
        const isConfirmed = await requestConfirmation({
            title: `Deactivate ${edit.record.name}?`,
            message: describeDeactivation(openVisitCount),
            confirmLabel: "Deactivate",
            isDestructive: true,
        });
        if (!isConfirmed) {
            return;
        }
        await saveAndClose(changes, "Store deactivated");
        if (openVisitCount > 0) {
            navigation.navigate("VisitSelection", { storeId: edit.id });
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
