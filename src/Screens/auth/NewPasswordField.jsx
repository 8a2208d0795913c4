import ControlledField from "../../Components/forms/ControlledField";
import PasswordField from "../../Components/forms/PasswordField";
import { MIN_PASSWORD_LENGTH } from "../../Config/limits";
import { validateNewPassword } from "../../Domain/users/passwords";

const NewPasswordField = fieldProps => (
    <ControlledField
        component={PasswordField}
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        validate={validateNewPassword}
        autoComplete="new-password"
        enterKeyHint="go"
        {...fieldProps}
    />
);

export default NewPasswordField;
