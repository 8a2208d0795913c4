import { useNavigation } from "@react-navigation/native";
import { useConfirm } from "../../../Components/overlays/ConfirmProvider";
import { useSnackbar } from "../../../Components/overlays/SnackbarProvider";
import { copyCategory } from "../../../Domain/templates/categoryEdits";
import { formatCopyName } from "../../../Domain/templates/display";
import { formatCount } from "../../../Domain/text";
import { useOpenVisitCount } from "../../../Queries/plans";
import { useFamilyChanges } from "../../../Queries/templates";

const describeArchiving = openVisitCount => {
    const effects =
        "It can't be chosen for new visits. Its audits are kept, and you can restore it later.";
    return openVisitCount > 0
        ? `${effects} It is still used by ${formatCount(openVisitCount, "planned visit")}, which you can cancel next.`
        : effects;
};

/** Returns the `primaryAction` and the `otherActions` that `family` offers in its state. */
export const useFamilyActions = family => {
    const navigation = useNavigation();
    const requestConfirmation = useConfirm();
    const showSnackbar = useSnackbar();
    const { setArchived, deleteDraft } = useFamilyChanges(family);
    const visitFilters = { templateFamilyId: family.id };
    const { data: openVisitCount } = useOpenVisitCount(visitFilters);
    const { current, draft, isArchived } = family;
    const { name, categories } = current ?? draft;

    const openVisits = () =>
        navigation.navigate("VisitSelection", visitFilters);

    const archiveFamily = async () => {
        const isConfirmed = await requestConfirmation({
            title: `Archive ${name}?`,
            message: describeArchiving(openVisitCount),
            confirmLabel: "Archive",
            isDestructive: true,
        });
        if (!isConfirmed) {
            return;
        }
        await setArchived(true);
        showSnackbar("Questionnaire archived");
        if (openVisitCount > 0) {
            openVisits();
        }
    };

    const restoreFamily = async () => {
        await setArchived(false);
        showSnackbar("Questionnaire restored");
    };

    const confirmDraftDeletion = async () => {
        const isConfirmed = await requestConfirmation({
            title: "Delete this draft?",
            message: current
                ? `Its changes are lost. Version ${current.version} stays as it is.`
                : "It has never been published, so the whole questionnaire is deleted.",
            confirmLabel: "Delete",
            isDestructive: true,
        });
        if (!isConfirmed) {
            return;
        }
        await deleteDraft();
        showSnackbar("Draft deleted");
        if (!current) {
            navigation.goBack();
        }
    };

    const openCopy = () =>
        navigation.replace("TemplateEditor", {
            initialValues: {
                name: formatCopyName(name),
                categories: categories.map(copyCategory),
            },
        });

    return {
        primaryAction: isArchived
            ? {
                  icon: "restore",
                  label: "Restore questionnaire",
                  onPress: restoreFamily,
              }
            : {
                  icon: "pencil-outline",
                  label: draft ? "Edit draft" : "Edit as new version",
                  onPress: () =>
                      navigation.navigate("TemplateEditor", {
                          familyId: family.id,
                      }),
              },
        otherActions: [
            {
                icon: "eye-outline",
                title: "Preview",
                subtitle: "Try it as an auditor sees it",
                onPress: () =>
                    navigation.navigate("TemplatePreview", {
                        name,
                        categories,
                    }),
            },
            openVisitCount > 0 && {
                icon: "calendar-outline",
                title: formatCount(openVisitCount, "planned visit"),
                subtitle: "Cancel, reassign or copy them",
                onPress: openVisits,
            },
            {
                icon: "content-copy",
                title: "Duplicate",
                subtitle: "Start a new one from a copy",
                onPress: openCopy,
            },
            current &&
                !isArchived && {
                    icon: "archive-outline",
                    tone: "warning",
                    title: "Archive questionnaire",
                    onPress: archiveFamily,
                },
            draft && {
                icon: "trash-can-outline",
                tone: "error",
                title: "Delete draft",
                onPress: confirmDraftDeletion,
            },
        ].filter(Boolean),
    };
};
