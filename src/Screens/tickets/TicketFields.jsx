import ChipGroup from "../../Components/ChipGroup";
import ControlledField from "../../Components/forms/ControlledField";
import FieldFrame from "../../Components/forms/FieldFrame";
import SelectField from "../../Components/forms/SelectField";
import TextField from "../../Components/forms/TextField";
import { MAX_NOTE_LENGTH } from "../../Config/limits";
import { countCharacters, formatCount, formatNumber } from "../../Domain/text";
import {
    getCategoryIcon,
    PRIORITY_OPTIONS,
} from "../../Domain/tickets/display";
import {
    validateCategory,
    validateDescription,
} from "../../Domain/tickets/validation";
import { useOrganisationSettings } from "../../Queries/organisation";

const HOURS_PER_DAY = 24;

const formatDueHours = hourCount =>
    hourCount % HOURS_PER_DAY === 0
        ? formatCount(hourCount / HOURS_PER_DAY, "day")
        : formatCount(hourCount, "hour");

const CategoryField = ({ categories = [], ...fieldProps }) => {
    // A ticket keeps a category that the organisation has since removed.
    const names = [...new Set([...categories, fieldProps.value])].filter(
        Boolean,
    );
    const options = names.map(name => ({
        value: name,
        label: name,
        ...getCategoryIcon(name),
    }));
    return <SelectField label="Category" options={options} {...fieldProps} />;
};

const PriorityField = ({ value, onChange, dueHours }) => (
    <FieldFrame
        label="Priority"
        hint={
            dueHours &&
            `Due ${formatDueHours(dueHours[value])} after it is raised.`
        }
    >
        <ChipGroup
            label="Priority"
            options={PRIORITY_OPTIONS}
            value={value}
            onChange={onChange}
        />
    </FieldFrame>
);

const DescriptionField = fieldProps => (
    <TextField
        label="Description"
        placeholder="What is wrong, and where in the store?"
        hint={`${formatNumber(countCharacters(fieldProps.value))} of ${formatNumber(MAX_NOTE_LENGTH)} characters`}
        multiline
        {...fieldProps}
    />
);

/** The fields that stay editable after a ticket is raised. */
const TicketFields = ({ control }) => {
    const { data: settings } = useOrganisationSettings();
    return (
        <>
            <ControlledField
                component={CategoryField}
                control={control}
                name="category"
                validate={validateCategory}
                categories={settings?.ticketCategories}
            />
            <ControlledField
                component={PriorityField}
                control={control}
                name="priority"
                dueHours={settings?.ticketDueHours}
            />
            <ControlledField
                component={DescriptionField}
                control={control}
                name="description"
                validate={validateDescription}
            />
        </>
    );
};

export default TicketFields;
