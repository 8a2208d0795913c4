import { createNetworkError } from "./appProcess";
import { waitUntilIdle } from "./simulatedPhone";

const createHtmlResponse = status => new Response("<html></html>", { status });

const revokeSession = request =>
    fetch(new URL("/auth/logout", request.url), {
        method: "POST",
        headers: { Authorization: request.headers.get("Authorization") },
    });

/** Each resolves the response that the phone receives, or null for a network error. */
const FAULT_HANDLERS = {
    none: ({ forwardRequest }) => forwardRequest(),
    delayedResponse: ({ forwardRequest }) => forwardRequest(),
    droppedRequest: () => null,
    lostResponse: ({ forwardRequest }) => forwardRequest().then(() => null),
    serverError: () => createHtmlResponse(503),
    serverErrorAfterCommit: ({ forwardRequest }) =>
        forwardRequest().then(() => createHtmlResponse(504)),
    captivePortal: () => createHtmlResponse(200),
    duplicatedRequest: async ({ forwardRequest }) =>
        (await Promise.all([forwardRequest(), forwardRequest()]))[0],
    revokedSession: ({ request, forwardRequest }) =>
        revokeSession(request).then(forwardRequest),
    // A proxy does not refuse a body that it has forwarded before.
    proxyRefusal: ({ isApplied }) => createHtmlResponse(isApplied ? 502 : 413),
};

export const NETWORK_FAULT_NAMES = Object.keys(FAULT_HANDLERS).filter(
    name => name !== "none",
);

/** Forwards the phones' requests to Flask one at a time, so that a seed fixes their order. */
export const createNetwork = logEvent => {
    // Every `{ item, records }` that the server accepted, whether or not the phone received it.
    const acknowledgements = [];

    const sendToServer = async (request, body, item) => {
        const { url, method, headers } = request;
        const response = await fetch(url, { method, headers, body });
        const text = await response.text();
        if (response.status >= 500) {
            throw new Error(
                `${method} ${url} returned ${response.status}: ${text}`,
            );
        }
        if (item && response.ok) {
            acknowledgements.push({ item, records: JSON.parse(text).records });
        }
        if (item) {
            logEvent(
                response.ok
                    ? `accepted ${item.entity}/${item.op}`
                    : `refused ${JSON.parse(text).code}`,
                item.id,
            );
        }
        return new Response(text, { status: response.status });
    };

    /** Handles the phone's oldest request under `faultName`, and resolves whether it had one. */
    const exchangeRequest = async (phone, faultName) => {
        phone.deliverDelayedResponses();
        await waitUntilIdle();
        const { isKilled, pendingRequests } = phone.appProcess;
        if (isKilled || pendingRequests.length === 0) {
            return false;
        }
        const { path, request, resolve, reject } = pendingRequests.shift();
        logEvent(`request ${faultName}`, phone.user.name, path);
        const body = request.body && Buffer.from(await request.arrayBuffer());
        const item = path === "/outbox" ? JSON.parse(body) : null;
        const response = await FAULT_HANDLERS[faultName]({
            request,
            forwardRequest: () => sendToServer(request, body, item),
            isApplied: acknowledgements.some(
                other => other.item.id === item?.id,
            ),
        });
        phone.delayedResponses.push(() =>
            response ? resolve(response) : reject(createNetworkError()),
        );
        if (faultName !== "delayedResponse") {
            phone.deliverDelayedResponses();
            await waitUntilIdle();
        }
        return true;
    };

    /** Stops at a delayed response, so that other phones and the user act before it arrives. */
    const exchangeRequests = async (phone, faultNames) => {
        for (const faultName of faultNames) {
            if (
                !(await exchangeRequest(phone, faultName)) ||
                faultName === "delayedResponse"
            ) {
                return;
            }
        }
    };

    return { acknowledgements, exchangeRequest, exchangeRequests };
};
