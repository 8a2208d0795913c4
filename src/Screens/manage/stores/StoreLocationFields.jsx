import Card from "../../../Components/Card";
import ControlledField from "../../../Components/forms/ControlledField";
import TextField from "../../../Components/forms/TextField";
import {
    formatCoordinates,
    parseCoordinates,
} from "../../../Domain/stores/coordinates";
import {
    RADIUS_RANGE_TEXT,
    validateCoordinates,
    validateRadius,
} from "../../../Domain/stores/storeForm";
import TimeZoneField from "../common/TimeZoneField";
import CurrentLocationButton from "./CurrentLocationButton";

const CoordinatesField = textFieldProps => {
    const point = parseCoordinates(textFieldProps.value);
    const hint =
        point && formatCoordinates(point) !== textFieldProps.value
            ? `Read as ${formatCoordinates(point)}`
            : "Paste coordinates or a link from a map app.";
    return (
        <TextField
            placeholder="Latitude, longitude"
            // The numeric keypads lack a minus sign or a separator.
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            autoCorrect={false}
            selectTextOnFocus
            hint={hint}
            {...textFieldProps}
        />
    );
};

const StoreLocationFields = ({ control, onMovePin }) => (
    <Card title="Location">
        <ControlledField
            component={CoordinatesField}
            control={control}
            name="coordinates"
            label="Coordinates"
            validate={validateCoordinates}
        />
        <CurrentLocationButton onPosition={onMovePin} />
        <ControlledField
            component={TextField}
            control={control}
            name="radiusM"
            label="Check-in radius (m)"
            hint={`How close auditors must be: ${RADIUS_RANGE_TEXT} m.`}
            inputMode="numeric"
            validate={validateRadius}
        />
        <ControlledField
            component={TimeZoneField}
            control={control}
            name="timeZone"
            defaultLabel="Same as the organisation"
        />
    </Card>
);

export default StoreLocationFields;
