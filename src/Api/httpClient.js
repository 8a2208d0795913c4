import createClient from "openapi-fetch";
import { SECOND_MS } from "../Config/durations";
import { AppError } from "../Domain/AppError";

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;

// A proxy's error page is HTML, so `body` may lack the API's error shape.
const createResponseError = (status, body) => {
    if (typeof body?.code === "string") {
        return new AppError(body.code, body.message, { ...body, status });
    }
    const code = status === 413 ? "payload_too_large" : "unexpected_response";
    return new AppError(code, `HTTP ${status} has no API error body.`, {
        status,
    });
};

const removeDefaultPort = url => url.replace(/:(80|443)(?=\/|$)/, "");

// React Native always follows redirects, and its `Response` has no `redirected`.
const isRedirected = (response, serverUrl) =>
    Boolean(response.url) &&
    !removeDefaultPort(response.url).startsWith(
        `${removeDefaultPort(serverUrl)}/`,
    );

const getFailureCode = (error, signal) => {
    if (signal.aborted) {
        return "timeout";
    }
    return error.name === "SyntaxError"
        ? "unexpected_response"
        : "network_error";
};

/** Creates the client of one server. `onUnauthenticated` runs when the server rejects `token`. */
export const createHttpClient = ({
    fetch,
    serverUrl,
    token,
    onUnauthenticated,
}) => {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    /** @type {import("openapi-fetch").Client<import("./schema").paths>} */
    const client = createClient({ baseUrl: serverUrl, fetch, headers });
    const activeControllers = new Set();
    let isClosed = false;

    const fetchResult = async (method, path, options, timeoutMs) => {
        if (isClosed) {
            throw new AppError(
                "network_error",
                `${method} ${path}: the client is closed.`,
            );
        }
        const controller = new AbortController();
        const timer = setTimeout(() => controller.abort(), timeoutMs);
        activeControllers.add(controller);
        try {
            return await client.request(method, path, {
                ...options,
                signal: controller.signal,
            });
        } catch (cause) {
            const code = getFailureCode(cause, controller.signal);
            throw new AppError(code, `${method} ${path}: ${cause.message}`, {
                cause,
            });
        } finally {
            clearTimeout(timer);
            activeControllers.delete(controller);
        }
    };

    /**
     * Resolves the response body, or rejects with an `AppError`. A captive portal also answers 200,
     * so the body must have `expectedKey`; without `expectedKey` the status must be 204.
     */
    const sendRequest = async (
        method,
        path,
        { expectedKey, timeoutMs = DEFAULT_TIMEOUT_MS, ...options } = {},
    ) => {
        const { data, error, response } = await fetchResult(
            method,
            path,
            options,
            timeoutMs,
        );
        if (!response.ok) {
            // A redirect can drop the token or turn POST into GET, so its 401 or 405 is no refusal.
            if (isRedirected(response, serverUrl)) {
                throw new AppError(
                    "unexpected_response",
                    `${method} ${path}: redirected to ${response.url}.`,
                );
            }
            if (error?.code === "unauthenticated") {
                onUnauthenticated?.();
            }
            throw createResponseError(response.status, error);
        }
        const isExpected = expectedKey
            ? data?.[expectedKey] !== undefined
            : response.status === 204;
        if (!isExpected) {
            throw new AppError(
                "unexpected_response",
                `${method} ${path}: unexpected body.`,
            );
        }
        return data;
    };

    return {
        sendRequest,
        /** Returns `{ url, headers }` for a download that the `files` service performs. */
        describeDownload: path => ({ url: serverUrl + path, headers }),
        close: () => {
            isClosed = true;
            activeControllers.forEach(controller => controller.abort());
        },
    };
};
