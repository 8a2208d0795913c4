import { useForm } from "react-hook-form";
import { Text } from "react-native";
import { MAX_NOTE_LENGTH } from "../../Config/limits";
import { textStyles } from "../../Config/theme";
import { createTextValidator } from "../../Domain/validation";
import ControlledField from "../forms/ControlledField";
import TextField from "../forms/TextField";
import { useConfirmDiscard } from "../forms/useUnsavedChangesPrompt";
import ScreenFooter from "../ScreenFooter";
import BottomSheet from "./BottomSheet";

/**
 * Asks for one text, by default a required note, and closes once `onSubmit(text)` resolves.
 * `fieldProps` override the `TextField`'s props and its `validate`.
 */
const PromptSheet = ({
    title,
    message,
    label,
    submitLabel,
    initialValue = "",
    isDestructive = false,
    fieldProps,
    onSubmit,
    onClose,
}) => {
    const confirmDiscard = useConfirmDiscard();
    const { control, getValues, handleSubmit } = useForm({
        defaultValues: { text: initialValue },
    });
    const validateNote = createTextValidator({
        requiredMessage: `Enter a ${label.toLowerCase()}.`,
        maxLength: MAX_NOTE_LENGTH,
    });

    const submitText = handleSubmit(async ({ text }) => {
        await onSubmit(text.trim());
        onClose();
    });
    const closeSheet = async () => {
        if (getValues("text") === initialValue || (await confirmDiscard())) {
            onClose();
        }
    };

    const variant = isDestructive ? "danger" : "primary";
    return (
        <BottomSheet
            title={title}
            onClose={closeSheet}
            footer={
                <ScreenFooter
                    primary={{
                        label: submitLabel,
                        variant,
                        onPress: submitText,
                    }}
                />
            }
        >
            {Boolean(message) && (
                <Text style={textStyles.secondary}>{message}</Text>
            )}
            <ControlledField
                component={TextField}
                control={control}
                name="text"
                label={label}
                validate={validateNote}
                multiline
                autoFocus
                {...fieldProps}
            />
        </BottomSheet>
    );
};

export default PromptSheet;
