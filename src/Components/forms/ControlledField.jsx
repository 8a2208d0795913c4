import { useController } from "react-hook-form";

/**
 * Binds `component`, a field with the props `value`, `onChange` and `error`, to react-hook-form.
 * `validate(value, formValues)` returns the error message, or undefined.
 */
const ControlledField = ({
    component: Field,
    control,
    name,
    validate,
    ...fieldProps
}) => {
    const { field, fieldState } = useController({
        control,
        name,
        rules: { validate },
    });
    return (
        <Field
            ref={field.ref}
            value={field.value}
            onChange={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
            {...fieldProps}
        />
    );
};

export default ControlledField;
