import { useForm } from "react-hook-form";
import Card from "../../../Components/Card";
import ControlledField from "../../../Components/forms/ControlledField";
import TextField from "../../../Components/forms/TextField";
import Screen from "../../../Components/Screen";
import ScreenFooter from "../../../Components/ScreenFooter";
import ScreenScroll from "../../../Components/ScreenScroll";
import NotPermittedState from "../../../Components/states/NotPermittedState";
import { createTextValidator } from "../../../Domain/validation";
import { useCurrentUser } from "../../../Queries/session";
import RecordEditor from "../common/RecordEditor";
import RefusedEditNotice from "../common/RefusedEditNotice";
import TimeZoneField from "../common/TimeZoneField";
import { useCloseSavedForm } from "../../common/useCloseSavedForm";
import DueTimesCard, { DUE_TIME_LABELS } from "./DueTimesCard";
import TicketCategoriesCard from "./TicketCategoriesCard";

const TITLE = "Organisation settings";

const validateName = createTextValidator({
    requiredMessage: "Enter your organisation's name.",
});

const convertDueHours = ({ high, medium, low }, convertValue) => ({
    high: convertValue(high),
    medium: convertValue(medium),
    low: convertValue(low),
});

const createFormValues = settings => ({
    name: settings.name,
    timeZone: settings.timeZone,
    ticketCategories: settings.ticketCategories.map(name => ({ name })),
    ticketDueHours: convertDueHours(settings.ticketDueHours, String),
});

const createPayload = values => ({
    name: values.name.trim(),
    timeZone: values.timeZone,
    ticketCategories: values.ticketCategories.map(({ name }) => name.trim()),
    ticketDueHours: convertDueHours(values.ticketDueHours, Number),
});

const describeValues = ({
    name,
    timeZone,
    ticketCategories,
    ticketDueHours,
}) => ({
    Name: name,
    "Time zone": timeZone,
    [DUE_TIME_LABELS.high]: ticketDueHours.high,
    [DUE_TIME_LABELS.medium]: ticketDueHours.medium,
    [DUE_TIME_LABELS.low]: ticketDueHours.low,
    Categories: ticketCategories.join(", "),
});

const SettingsForm = ({ edit }) => {
    const { control, formState, handleSubmit } = useForm({
        defaultValues: createFormValues(edit.values),
    });
    const closeSavedForm = useCloseSavedForm(formState.isDirty);
    const saveSettings = handleSubmit(async values => {
        await edit.saveEdit(createPayload(values));
        closeSavedForm("Settings saved");
    });
    return (
        <Screen
            title={TITLE}
            footer={
                <ScreenFooter
                    primary={{ label: "Save settings", onPress: saveSettings }}
                />
            }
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
                        enterKeyHint="done"
                    />
                    <ControlledField
                        component={TimeZoneField}
                        control={control}
                        name="timeZone"
                        hint="Sets when a visit's day starts and ends, unless its store has its own time zone."
                    />
                </Card>
                <DueTimesCard control={control} />
                <TicketCategoriesCard control={control} />
            </ScreenScroll>
        </Screen>
    );
};

const OrganisationSettingsScreen = () => {
    const { role, organisationId } = useCurrentUser();
    if (role !== "admin") {
        return (
            <Screen title={TITLE}>
                <NotPermittedState />
            </Screen>
        );
    }
    return (
        <RecordEditor
            title={TITLE}
            entity="organisationSettings"
            collection="organisationSettings"
            recordId={organisationId}
        >
            {edit => <SettingsForm edit={edit} />}
        </RecordEditor>
    );
};

export default OrganisationSettingsScreen;
