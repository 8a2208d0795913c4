import { useState } from "react";
import { v4 as createUuid } from "uuid";
import { useConfirm } from "../../../../Components/overlays/ConfirmProvider";
import { formatTemplateSize } from "../../../../Domain/templates/display";
import { useCloseSavedForm } from "../../../common/useCloseSavedForm";

/**
 * Returns the number of the `version` that the editor writes, and `saveDraft(values)` and
 * `publishVersion(values)`, which close it. `edit.record` is the family's latest version.
 */
export const useSaveTemplate = (edit, hasUnsavedChanges, onClose) => {
    const requestConfirmation = useConfirm();
    const closeSavedForm = useCloseSavedForm(hasUnsavedChanges, onClose);
    const [newVersionId] = useState(createUuid);
    const latest = edit.isNew ? null : edit.record;
    const draft = latest?.published
        ? { id: newVersionId, version: latest.version + 1 }
        : latest;
    const version = draft?.version ?? 1;

    const saveVersion = async (values, message) => {
        await edit.saveEdit(
            draft ? { ...values, templateId: draft.id } : values,
        );
        closeSavedForm(message);
    };

    const publishVersion = async values => {
        const effect =
            version > 1
                ? "New audits will use it, and audits already started keep their version."
                : "You can then plan visits with it.";
        const isConfirmed = await requestConfirmation({
            title: `Publish ${values.name}?`,
            message: `It has ${formatTemplateSize(values.categories)}. ${effect} Later changes make a new version.`,
            confirmLabel: `Publish version ${version}`,
        });
        if (isConfirmed) {
            await saveVersion(
                { ...values, published: true },
                "Questionnaire published",
            );
        }
    };

    return {
        version,
        publishVersion,
        saveDraft: values =>
            saveVersion({ ...values, published: false }, "Draft saved"),
    };
};
