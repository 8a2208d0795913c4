import { createHttpClient } from "../../src/Api/httpClient";

/**
 * Creates an organisation on Flask; docs/development.md gives the format of `description`. Resolves
 * its `users`, `stores`, `templates` and `visits`, with `fetch` and `createClient(token)`.
 */
export const createFlaskOrganisation = async description => {
    const createClient = token =>
        createHttpClient({
            fetch,
            serverUrl: process.env.TEST_SERVER_URL,
            token,
        });
    const organisation = await createClient().sendRequest(
        "POST",
        "/fixtures/organisations",
        {
            body: description,
            expectedKey: "users",
        },
    );
    return { ...organisation, fetch, createClient };
};
