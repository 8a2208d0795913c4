import { useForm, useWatch } from "react-hook-form";
import ControlledField from "../../../../Components/forms/ControlledField";
import TextField from "../../../../Components/forms/TextField";
import { useConfirmDiscard } from "../../../../Components/forms/useUnsavedChangesPrompt";
import BottomSheet from "../../../../Components/overlays/BottomSheet";
import ScreenFooter from "../../../../Components/ScreenFooter";
import QuestionSettingsField from "./QuestionSettingsField";

// A pasted list scrolls inside the input, so the settings below it stay in the viewport.
const MAX_VISIBLE_LINE_COUNT = 5;

const SubmitFooter = ({ control, getLabel, onPress }) => {
    const text = useWatch({ control, name: "text" });
    return <ScreenFooter primary={{ label: getLabel(text), onPress }} />;
};

/** Edits the text and the settings of `question`, and calls `onSubmit(text, settings)`. */
const QuestionFormSheet = ({
    title,
    question: { text, severity, weight, photoRequired, maxPhotos },
    textFieldProps,
    getSubmitLabel,
    onSubmit,
    onClose,
}) => {
    const confirmDiscard = useConfirmDiscard();
    const {
        control,
        handleSubmit,
        formState: { isDirty },
    } = useForm({
        defaultValues: {
            text,
            settings: { severity, weight, photoRequired, maxPhotos },
        },
    });

    const submitForm = handleSubmit(values => {
        if (isDirty) {
            onSubmit(values.text.trim(), values.settings);
        }
        onClose();
    });
    const closeSheet = async () => {
        if (!isDirty || (await confirmDiscard())) {
            onClose();
        }
    };

    return (
        <BottomSheet
            title={title}
            onClose={closeSheet}
            footer={
                <SubmitFooter
                    control={control}
                    getLabel={getSubmitLabel}
                    onPress={submitForm}
                />
            }
        >
            <ControlledField
                component={TextField}
                control={control}
                name="text"
                multiline
                numberOfLines={MAX_VISIBLE_LINE_COUNT}
                {...textFieldProps}
            />
            <ControlledField
                component={QuestionSettingsField}
                control={control}
                name="settings"
            />
        </BottomSheet>
    );
};

export default QuestionFormSheet;
