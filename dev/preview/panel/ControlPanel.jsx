import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons/static";
import { tones } from "../../../src/Config/theme";
import { password, users } from "../../seed/users.json";
import { PERMISSION_NAMES } from "../deviceSettings";
import SettingControl from "../SettingControl";
import Walkthrough from "./Walkthrough";

const ROLES = [
    {
        role: "auditor",
        label: "Auditor",
        icon: "clipboard-check-outline",
        tone: tones.info,
    },
    {
        role: "qc",
        label: "Reviewer",
        icon: "check-decagram-outline",
        tone: tones.success,
    },
    {
        role: "resolver",
        label: "Resolver",
        icon: "wrench-outline",
        tone: tones.warning,
    },
    {
        role: "manager",
        label: "Manager",
        icon: "chart-line",
        tone: tones.indigo,
    },
    {
        role: "admin",
        label: "Admin",
        icon: "shield-account-outline",
        tone: tones.neutral,
    },
];

const SETTING_GROUPS = [
    { title: "Device", names: ["network", "position", "map", "screen"] },
    { title: "Permissions", names: PERMISSION_NAMES },
];

const RoleButton = ({ role, label, icon, tone, onSignIn }) => {
    const { name, email } = users.find(user => user.role === role);
    return (
        <button
            aria-label={`Sign in as ${label}`}
            title={`${name}, ${email}`}
            style={{ color: tone.color, background: tone.tint }}
            onClick={() => onSignIn(email)}
        >
            <MaterialDesignIcons name={icon} size={22} color={tone.color} />
            {label}
        </button>
    );
};

const ControlPanel = ({ onSignIn, onOpenUrl, onRestart }) => (
    <aside className="control-panel" aria-label="Preview controls">
        <header>
            <img src="logo.svg" alt="" width={44} height={44} />
            <div>
                <h1 className="title">Aislemark preview</h1>
                <p className="hint">
                    The app and its server, on a simulated phone
                </p>
            </div>
            <button className="button" onClick={onRestart}>
                Restart app
            </button>
        </header>
        <section>
            <h2>Sign in as</h2>
            <div className="roles">
                {ROLES.map(descriptor => (
                    <RoleButton
                        key={descriptor.role}
                        {...descriptor}
                        onSignIn={onSignIn}
                    />
                ))}
            </div>
            <p className="hint">
                Or type <code>{users[0].email}</code> and{" "}
                <code>{password}</code>.
            </p>
        </section>
        <Walkthrough />
        {SETTING_GROUPS.map(({ title, names }) => (
            <section key={title}>
                <h2>{title}</h2>
                {names.map(name => (
                    <SettingControl key={name} name={name} />
                ))}
            </section>
        ))}
        <section>
            <h2>Deep link</h2>
            <form action={formData => onOpenUrl(formData.get("url"))}>
                <input
                    name="url"
                    type="url"
                    aria-label="Deep link"
                    defaultValue="aislemark://notifications"
                    required
                />
                <button className="button">Open link</button>
            </form>
        </section>
    </aside>
);

export default ControlPanel;
