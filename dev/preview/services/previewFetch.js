import { useDeviceSettings } from "../deviceSettings";

const SLOW_NETWORK_DELAY_MS = 2500;
const UPLOAD_PATHS = ["/outbox", "/photos"];

const createRefusal = () =>
    Response.json(
        {
            code: "forbidden",
            message: 'The preview\'s network setting is "refusing".',
        },
        { status: 403 },
    );

/** Calls the real server, with the faults of the `network` setting. */
export const fetchWithFaults = async request => {
    const { network } = useDeviceSettings.getState();
    if (network === "slow") {
        await new Promise(resolve =>
            setTimeout(resolve, SLOW_NETWORK_DELAY_MS),
        );
    }
    const isUpload = UPLOAD_PATHS.includes(new URL(request.url).pathname);
    return network === "refusing" && isUpload
        ? createRefusal()
        : fetch(request);
};
