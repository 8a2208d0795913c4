import { PERMISSION_NAMES } from "../deviceSettings";
import SettingControl from "../SettingControl";

const PermissionSettings = ({ onClose }) => (
    <>
        {PERMISSION_NAMES.map(name => (
            <SettingControl key={name} name={name} />
        ))}
        <button className="button filled" onClick={() => onClose()}>
            Back to Aislemark
        </button>
    </>
);

export default PermissionSettings;
