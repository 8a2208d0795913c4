import { installFakeTimers } from "../../dev/testing/fakeTimers";
import { createHttpClient } from "./httpClient";

const createClient = (fetch, onUnauthenticated) =>
    createHttpClient({
        fetch,
        serverUrl: "https://aislemark.test",
        token: "token",
        onUnauthenticated,
    });

const requestProfile = client =>
    client.sendRequest("GET", "/me", { expectedKey: "modules" });

const fetchUntilAborted = request =>
    new Promise((resolve, reject) =>
        request.signal.addEventListener("abort", () =>
            reject(new Error("Aborted")),
        ),
    );

beforeEach(() => installFakeTimers());

it.each([
    ["HTML", "<html>Sign in to Wi-Fi</html>"],
    ["an empty body", ""],
    ["other JSON", '{"portal": true}'],
])("rejects a 200 response with %s", async (_, body) => {
    const client = createClient(async () => new Response(body));

    await expect(requestProfile(client)).rejects.toMatchObject({
        code: "unexpected_response",
    });
});

it("rejects with the API's error code and status", async () => {
    const client = createClient(async () =>
        Response.json({ code: "forbidden", message: "No." }, { status: 403 }),
    );

    await expect(requestProfile(client)).rejects.toMatchObject({
        code: "forbidden",
        status: 403,
    });
});

it("times out after 30 s", async () => {
    const result = requestProfile(createClient(fetchUntilAborted));

    jest.advanceTimersByTime(30_000);

    await expect(result).rejects.toMatchObject({ code: "timeout" });
});

it("aborts its requests when it is closed", async () => {
    const client = createClient(fetchUntilAborted);
    const result = requestProfile(client);

    client.close();

    await expect(result).rejects.toThrow("Aborted");
});

it("does not end the session for a proxy's 401", async () => {
    const onUnauthenticated = jest.fn();
    const client = createClient(
        async () => new Response("<html>", { status: 401 }),
        onUnauthenticated,
    );

    await Promise.allSettled([requestProfile(client)]);

    expect(onUnauthenticated).not.toHaveBeenCalled();
});
