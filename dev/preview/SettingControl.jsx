import { SETTINGS, useDeviceSettings } from "./deviceSettings";

const SettingControl = ({ name }) => {
    const { label, tooltip, options } = SETTINGS[name];
    const selectedValue = useDeviceSettings(settings => settings[name]);
    return (
        <div className="setting" title={tooltip}>
            <span>{label}</span>
            <div className="segments" role="radiogroup" aria-label={label}>
                {Object.entries(options).map(([value, optionLabel]) => (
                    <label key={value}>
                        <input
                            className="overlay-input"
                            type="radio"
                            name={name}
                            checked={value === selectedValue}
                            onChange={() =>
                                useDeviceSettings.setState({ [name]: value })
                            }
                        />
                        {optionLabel}
                    </label>
                ))}
            </div>
        </div>
    );
};

export default SettingControl;
