const SERVER_PORT = 8000;

/**
 * Points `config` at the development server on the host that served `bundleUrl`:
 * 10.0.2.2 from an Android emulator, localhost from a simulator or through
 * `adb reverse`, and the computer's network address from a phone on Wi-Fi.
 */
export const createDebugConfig = (config, bundleUrl) => {
    // An embedded bundle has a file URL, with no host.
    const metroHost = bundleUrl.match(/^https?:\/\/([^/]+?)(:\d+)?\//)?.[1];
    return {
        ...config,
        defaultServerUrl: metroHost
            ? `http://${metroHost}:${SERVER_PORT}`
            : config.defaultServerUrl,
        allowsInsecureHttp: true,
    };
};
