import TextField from "./TextField";

const EmailField = textFieldProps => (
    <TextField
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...textFieldProps}
    />
);

export default EmailField;
