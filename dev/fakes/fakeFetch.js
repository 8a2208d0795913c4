/**
 * Creates the `fetch` service. It delegates to `fetch`, and fails as React Native does while
 * `network` is disconnected or when `fetch` is undefined.
 */
export const createFakeFetch =
    ({ network, fetch }) =>
    async request => {
        if (!fetch || !network.isConnected()) {
            throw new TypeError("Network request failed");
        }
        return fetch(request);
    };
