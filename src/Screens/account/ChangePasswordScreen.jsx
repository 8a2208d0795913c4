import Card from "../../Components/Card";
import ControlledField from "../../Components/forms/ControlledField";
import PasswordField from "../../Components/forms/PasswordField";
import Notice from "../../Components/Notice";
import Screen from "../../Components/Screen";
import ScreenFooter from "../../Components/ScreenFooter";
import ScreenScroll from "../../Components/ScreenScroll";
import { validateCurrentPassword } from "../../Domain/users/passwords";
import { useChangePassword } from "../../Queries/passwords";
import NewPasswordField from "../auth/NewPasswordField";
import { useCredentialsForm } from "../auth/useCredentialsForm";
import { useCloseSavedForm } from "../common/useCloseSavedForm";

const ChangePasswordScreen = () => {
    const changePassword = useChangePassword();
    const form = useCredentialsForm(
        { currentPassword: "", newPassword: "" },
        async passwords => {
            await changePassword(passwords);
            closeSavedForm("Password changed");
        },
    );
    const closeSavedForm = useCloseSavedForm(form.formState.isDirty);
    const saveButton = {
        label: "Save password",
        isBusy: form.isSubmitting,
        onPress: form.submitForm,
    };
    return (
        <Screen
            title="Change password"
            footer={<ScreenFooter primary={saveButton} />}
        >
            <ScreenScroll>
                {form.errorMessage && (
                    <Notice tone="error" message={form.errorMessage} />
                )}
                <Card>
                    <ControlledField
                        component={PasswordField}
                        control={form.control}
                        name="currentPassword"
                        label="Current password"
                        validate={validateCurrentPassword}
                        autoComplete="current-password"
                        enterKeyHint="next"
                        onSubmitEditing={() => form.setFocus("newPassword")}
                    />
                    <NewPasswordField
                        control={form.control}
                        onSubmitEditing={form.submitForm}
                    />
                </Card>
                <Notice message="This needs a connection. You stay signed in here, and are signed out on your other phones." />
            </ScreenScroll>
        </Screen>
    );
};

export default ChangePasswordScreen;
