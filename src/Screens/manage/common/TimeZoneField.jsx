import { useMemo } from "react";
import SelectField from "../../../Components/forms/SelectField";
import COUNTRIES_BY_TIME_ZONE from "../../../Config/timeZones.json";
import { sortBy } from "../../../Domain/arrays";

const createOption = timeZone => {
    const city = timeZone.split("/").at(-1).replaceAll("_", " ");
    const country = COUNTRIES_BY_TIME_ZONE[timeZone];
    return country
        ? {
              value: timeZone,
              label: `${city}, ${country}`,
              description: timeZone.replaceAll("_", " "),
          }
        : { value: timeZone, label: timeZone };
};

const createOptions = (selectedTimeZone, defaultLabel) => {
    const otherOptions = [...Object.keys(COUNTRIES_BY_TIME_ZONE), "UTC"]
        .filter(timeZone => timeZone !== selectedTimeZone)
        .map(createOption);
    return [
        defaultLabel && { value: null, label: defaultLabel },
        // An import or the CLI can set an alias, such as "US/Pacific", that the list lacks.
        selectedTimeZone && createOption(selectedTimeZone),
        ...sortBy(otherOptions, option => option.label),
    ].filter(Boolean);
};

/** Selects an IANA time zone by city or country. `defaultLabel` adds the option `null`. */
const TimeZoneField = ({ value, defaultLabel, ...selectProps }) => {
    const options = useMemo(
        () => createOptions(value, defaultLabel),
        [value, defaultLabel],
    );
    return (
        <SelectField
            label="Time zone"
            options={options}
            value={value}
            {...selectProps}
        />
    );
};

export default TimeZoneField;
