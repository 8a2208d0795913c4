import ControlledField from "../../Components/forms/ControlledField";
import EmailField from "../../Components/forms/EmailField";
import { validateEmail } from "../../Domain/validation";

const AuthEmailField = fieldProps => (
    <ControlledField
        component={EmailField}
        name="email"
        validate={validateEmail}
        isPill
        icon="email-outline"
        enterKeyHint="next"
        {...fieldProps}
    />
);

export default AuthEmailField;
