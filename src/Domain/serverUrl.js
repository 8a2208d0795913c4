const SERVER_URL_PATTERN =
    /^(?:(https?):\/\/)?((?:[a-z\d-]+(?:\.[a-z\d-]+)*|\[[a-f\d:]+\])(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;

/** Returns the canonical URL for a typed `address` (HTTPS by default), or null if it is invalid. */
export const parseServerUrl = address => {
    const match = SERVER_URL_PATTERN.exec(address.trim());
    if (!match) {
        return null;
    }
    const [, scheme = "https", host, path] = match;
    return `${scheme}://${host}`.toLowerCase() + path;
};

export const validateServerAddress = (address, { allowsInsecureHttp }) => {
    const serverUrl = parseServerUrl(address);
    if (!serverUrl) {
        return "Enter an address such as audits.company.com.";
    }
    return serverUrl.startsWith("http:") && !allowsInsecureHttp
        ? "The address must start with https:// to keep your data private."
        : undefined;
};

export const formatServerUrl = serverUrl => serverUrl.replace("https://", "");
