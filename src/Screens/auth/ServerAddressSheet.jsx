import PromptSheet from "../../Components/overlays/PromptSheet";
import {
    formatServerUrl,
    parseServerUrl,
    validateServerAddress,
} from "../../Domain/serverUrl";
import { useSessionController, useSessionState } from "../../Queries/session";
import { useServices } from "../../Services/ServicesContext";

const ServerAddressSheet = ({ onClose }) => {
    const { config } = useServices();
    const { setServerUrl } = useSessionController();
    const serverUrl = useSessionState(state => state.serverUrl);
    return (
        <PromptSheet
            title="Your company's server"
            message="Your admin can give you the address."
            label="Server address"
            submitLabel="Use this server"
            initialValue={formatServerUrl(serverUrl)}
            fieldProps={{
                validate: address => validateServerAddress(address, config),
                placeholder: "audits.company.com",
                multiline: false,
                inputMode: "url",
                autoCapitalize: "none",
                autoCorrect: false,
            }}
            onSubmit={address => setServerUrl(parseServerUrl(address))}
            onClose={onClose}
        />
    );
};

export default ServerAddressSheet;
