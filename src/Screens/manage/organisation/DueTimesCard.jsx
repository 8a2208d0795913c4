import { Text } from "react-native";
import Card from "../../../Components/Card";
import ControlledField from "../../../Components/forms/ControlledField";
import TextField from "../../../Components/forms/TextField";
import { DAY_MS, HOUR_MS } from "../../../Config/durations";
import { textStyles } from "../../../Config/theme";
import { formatDuration } from "../../../Domain/dates";
import { validateDueHours } from "../../../Domain/organisation/validation";

export const DUE_TIME_LABELS = {
    high: "High priority (hours)",
    medium: "Medium priority (hours)",
    low: "Low priority (hours)",
};

const HoursField = textFieldProps => {
    const durationMs = Number(textFieldProps.value) * HOUR_MS;
    const isWholeDays = durationMs > 0 && durationMs % DAY_MS === 0;
    return (
        <TextField
            inputMode="numeric"
            enterKeyHint="done"
            hint={isWholeDays && formatDuration(durationMs)}
            {...textFieldProps}
        />
    );
};

const DueTimesCard = ({ control }) => (
    <Card title="Ticket due times">
        <Text style={textStyles.caption}>
            Counted from when a ticket is raised. Existing tickets keep their
            due time.
        </Text>
        {Object.entries(DUE_TIME_LABELS).map(([priority, label]) => (
            <ControlledField
                key={priority}
                component={HoursField}
                control={control}
                name={`ticketDueHours.${priority}`}
                label={label}
                validate={validateDueHours}
            />
        ))}
    </Card>
);

export default DueTimesCard;
