import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useForm } from "react-hook-form";
import Card from "../../../../Components/Card";
import ControlledField from "../../../../Components/forms/ControlledField";
import TextField from "../../../../Components/forms/TextField";
import IconButton from "../../../../Components/IconButton";
import Notice from "../../../../Components/Notice";
import Screen from "../../../../Components/Screen";
import ScreenFooter from "../../../../Components/ScreenFooter";
import { createCategory } from "../../../../Domain/templates/categoryEdits";
import { describeTemplateValues } from "../../../../Domain/templates/display";
import { findLatestVersion } from "../../../../Domain/templates/families";
import {
    findPublishProblems,
    validateTemplateName,
} from "../../../../Domain/templates/rules";
import RecordEditor from "../../common/RecordEditor";
import RefusedEditNotice from "../../common/RefusedEditNotice";
import EditorList from "./EditorList";
import { useCategoryEditor } from "./useCategoryEditor";
import { useLocalDraft } from "./useLocalDraft";
import { useSaveTemplate } from "./useSaveTemplate";

const TemplateForm = ({ edit, initialValues }) => {
    const navigation = useNavigation();
    const listRef = useRef(null);
    const { control, getValues, handleSubmit, formState, subscribe } = useForm({
        defaultValues: { name: initialValues.name ?? "" },
    });
    const editor = useCategoryEditor(
        initialValues.categories ?? [createCategory("General")],
    );
    const { categories } = editor;
    const isDirty = edit.isRestored || formState.isDirty || editor.hasChanges;
    const closeLocalDraft = useLocalDraft(edit, {
        categories,
        isDirty,
        getValues,
        subscribe,
    });
    const { version, saveDraft, publishVersion } = useSaveTemplate(
        edit,
        isDirty,
        closeLocalDraft,
    );
    const [showsProblems, setShowsProblems] = useState(false);
    const [isProblemSheetOpen, setIsProblemSheetOpen] = useState(false);
    const problems = findPublishProblems(categories);
    const isUnchanged = !isDirty && !edit.isNew && !edit.refusedItem;
    const equalsPublishedVersion = isUnchanged && edit.record.published;

    const createSubmitHandler = submitValues =>
        handleSubmit(
            ({ name }) => submitValues({ name: name.trim(), categories }),
            () => listRef.current.scrollToOffset({ offset: 0 }),
        );
    const showProblems = () => {
        setShowsProblems(true);
        setIsProblemSheetOpen(true);
    };
    const handlePublish = () =>
        createSubmitHandler(
            problems.length > 0 ? showProblems : publishVersion,
        )();
    // An empty update would still make other managers' edits conflict.
    const handleSave = () =>
        isUnchanged ? navigation.goBack() : createSubmitHandler(saveDraft)();

    return (
        <Screen
            title={edit.isNew ? "New questionnaire" : `Edit version ${version}`}
            subtitle={edit.isNew ? undefined : edit.record.name}
            actions={
                <>
                    <IconButton
                        icon="undo"
                        label="Undo"
                        disabled={!editor.hasChanges}
                        onPress={editor.undoChange}
                    />
                    <IconButton
                        icon="eye-outline"
                        label="Preview"
                        onPress={() =>
                            navigation.navigate("TemplatePreview", {
                                name: getValues("name"),
                                categories,
                            })
                        }
                    />
                </>
            }
            footer={
                <ScreenFooter
                    hint={
                        equalsPublishedVersion &&
                        `Make a change to start version ${version}.`
                    }
                    secondary={{
                        label: "Save draft",
                        disabled: equalsPublishedVersion,
                        onPress: handleSave,
                    }}
                    primary={{
                        label: "Publish",
                        disabled: equalsPublishedVersion,
                        onPress: handlePublish,
                    }}
                />
            }
        >
            <EditorList
                listRef={listRef}
                editor={editor}
                problems={showsProblems ? problems : []}
                isProblemSheetOpen={isProblemSheetOpen}
                onCloseProblemSheet={() => setIsProblemSheetOpen(false)}
                header={
                    <>
                        <RefusedEditNotice
                            edit={edit}
                            describeValues={values =>
                                describeTemplateValues(values, edit.values)
                            }
                        />
                        {edit.isRestored && !edit.refusedItem && (
                            <Notice
                                icon="history"
                                message="Your unsaved changes were restored."
                                action={{
                                    label: "Discard my changes",
                                    onPress: () => navigation.goBack(),
                                }}
                            />
                        )}
                        <Card>
                            <ControlledField
                                component={TextField}
                                control={control}
                                name="name"
                                label="Name"
                                placeholder="Daily store standards"
                                validate={validateTemplateName}
                            />
                        </Card>
                    </>
                }
            />
        </Screen>
    );
};

/** Edits the latest version of `familyId`, or a new questionnaire that starts with `initialValues`. */
const TemplateEditorScreen = ({ route: { params } }) => (
    <RecordEditor
        title="Questionnaire"
        entity="template"
        collection="templates"
        recordId={params?.familyId}
        findRecord={findLatestVersion}
    >
        {edit => (
            <TemplateForm
                edit={edit}
                initialValues={params?.initialValues ?? edit.values}
            />
        )}
    </RecordEditor>
);

export default TemplateEditorScreen;
