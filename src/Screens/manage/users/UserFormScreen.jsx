import { useForm, useWatch } from "react-hook-form";
import Card from "../../../Components/Card";
import ControlledField from "../../../Components/forms/ControlledField";
import EmailField from "../../../Components/forms/EmailField";
import SelectField from "../../../Components/forms/SelectField";
import TextField from "../../../Components/forms/TextField";
import Screen from "../../../Components/Screen";
import ScreenFooter from "../../../Components/ScreenFooter";
import ScreenScroll from "../../../Components/ScreenScroll";
import { DEFAULT_MODULES, ROLE_LABELS } from "../../../Domain/access";
import { getErrorMessage } from "../../../Domain/errorMessages";
import {
    getAdministeredRoles,
    getGrantableModules,
} from "../../../Domain/users/authority";
import {
    listModuleLabels,
    ROLE_DESCRIPTIONS,
} from "../../../Domain/users/display";
import { createTextValidator, validateEmail } from "../../../Domain/validation";
import { useCurrentUser } from "../../../Queries/session";
import {
    useAccountChangeCheck,
    useUserAccounts,
} from "../../../Queries/userAccounts";
import RecordEditor from "../common/RecordEditor";
import RefusedEditNotice from "../common/RefusedEditNotice";
import { useCloseSavedForm } from "../../common/useCloseSavedForm";
import ModulesField from "./ModulesField";

const NEW_ACCOUNT = {
    name: "",
    email: "",
    role: "auditor",
    modules: DEFAULT_MODULES.auditor,
    active: true,
    isInvited: true,
};

const validateName = createTextValidator({
    requiredMessage: "Enter their name.",
});

const createPayload = ({ name, email, role, modules }) => ({
    name: name.trim(),
    email: email.trim().toLowerCase(),
    role,
    modules,
});

const describeValues = ({ name, email, role, modules }) => ({
    Name: name,
    "E-mail": email,
    Role: ROLE_LABELS[role],
    Access: listModuleLabels(modules).join(", "),
});

const getRoleOptions = editor =>
    getAdministeredRoles(editor).map(role => ({
        value: role,
        label: ROLE_LABELS[role],
        description: ROLE_DESCRIPTIONS[role],
    }));

const UserForm = ({ edit }) => {
    const editor = useCurrentUser();
    const { data: accounts = [] } = useUserAccounts();
    const findErrorCode = useAccountChangeCheck();
    const initialAccount = { ...NEW_ACCOUNT, ...edit.values };
    const { control, formState, handleSubmit, setFocus, setValue } = useForm({
        defaultValues: createPayload(initialAccount),
    });
    const closeSavedForm = useCloseSavedForm(formState.isDirty);
    const before = edit.isNew ? null : edit.record;
    const after = {
        ...initialAccount,
        ...createPayload(useWatch({ control })),
    };
    const errorCode = findErrorCode(before, after);

    const validateUniqueEmail = email => {
        const owner = accounts.find(
            account =>
                account.id !== edit.id &&
                account.email === email.trim().toLowerCase(),
        );
        return owner
            ? `${owner.name} already has this e-mail.`
            : validateEmail(email);
    };

    const selectRole = role => {
        if (role !== after.role) {
            const modules =
                role === initialAccount.role
                    ? initialAccount.modules
                    : DEFAULT_MODULES[role];
            setValue("role", role, { shouldDirty: true });
            setValue("modules", modules, { shouldDirty: true });
        }
    };

    const saveUser = handleSubmit(async values => {
        const payload = createPayload(values);
        await edit.saveEdit(payload);
        const sendsInvitation = after.active && payload.email !== before?.email;
        closeSavedForm(
            sendsInvitation
                ? `An invitation will go to ${payload.email}`
                : "User saved",
        );
    });

    const footer = (
        <ScreenFooter
            hint={errorCode && getErrorMessage({ code: errorCode })}
            primary={{
                label: edit.isNew ? "Send invitation" : "Save user",
                disabled: Boolean(errorCode),
                onPress: saveUser,
            }}
        />
    );
    return (
        <Screen
            title={edit.isNew ? "Invite user" : "Edit user"}
            footer={footer}
        >
            <ScreenScroll>
                <RefusedEditNotice
                    edit={edit}
                    describeValues={describeValues}
                />
                <Card>
                    <ControlledField
                        component={TextField}
                        control={control}
                        name="name"
                        label="Name"
                        validate={validateName}
                        autoCapitalize="words"
                        autoCorrect={false}
                        enterKeyHint="next"
                        onSubmitEditing={() => setFocus("email")}
                    />
                    <ControlledField
                        component={EmailField}
                        control={control}
                        name="email"
                        validate={validateUniqueEmail}
                        autoComplete="off"
                        enterKeyHint="done"
                        readOnly={!after.isInvited}
                        hint={
                            after.isInvited
                                ? "They get a code here to choose a password."
                                : getErrorMessage({ code: "email_locked" })
                        }
                    />
                    <ControlledField
                        component={SelectField}
                        control={control}
                        name="role"
                        label="Role"
                        hint="Choosing a role also sets its usual access."
                        options={getRoleOptions(editor)}
                        onChange={selectRole}
                    />
                </Card>
                <Card title="Access">
                    <ControlledField
                        component={ModulesField}
                        control={control}
                        name="modules"
                        grantableModules={getGrantableModules(
                            editor,
                            before,
                            after,
                        )}
                    />
                </Card>
            </ScreenScroll>
        </Screen>
    );
};

const UserFormScreen = ({ route }) => (
    <RecordEditor
        title="User"
        entity="user"
        collection="userAccounts"
        recordId={route.params?.userId}
    >
        {edit => <UserForm edit={edit} />}
    </RecordEditor>
);

export default UserFormScreen;
