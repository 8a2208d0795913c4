import App from "../../../src/App";
import { password } from "../../seed/users.json";
import { useDeviceSettings } from "../deviceSettings";
import {
    createPreviewServices,
    keychainStorage,
} from "../services/createPreviewServices";
import "./phone.css";
import { submitSignInForm } from "./submitSignInForm";
import SystemBars from "./SystemBars";

const moveToStore = ({ lat, lng }) =>
    useDeviceSettings.setState({ storePosition: { lat, lng } });

/**
 * Starts the simulated phone and returns its element. `signIn` is a seeded user's e-mail address,
 * `link` is the URL that launches the app, and `systemBars` adds a status bar and a home bar.
 */
export const createPhone = async ({
    signIn: email,
    link = null,
    systemBars,
}) => {
    const services = createPreviewServices();
    services.links.setInitialUrl(link);
    if (email) {
        await keychainStorage.clear();
        submitSignInForm({ email, password });
    }

    // The interface for the control panel and the end-to-end tests.
    window.device = {
        setSettings: useDeviceSettings.setState,
        openUrl: services.links.openUrl,
    };

    return (
        <>
            <App services={services} onStoreFocus={moveToStore} />
            {systemBars && <SystemBars />}
        </>
    );
};
