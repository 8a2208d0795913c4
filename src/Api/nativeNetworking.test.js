import {
    acceptRequest,
    emitFailure,
    emitResponse,
    Networking,
} from "../../dev/testing/nativeNetworking";
import { isRefusal } from "../Domain/AppError";
import { fetchProfile, postLogin, postLogout } from "./auth";
import { createHttpClient } from "./httpClient";
import { postPhoto } from "./photos";
import { fetchPullPage } from "./sync";

const SERVER_URL = "https://aislemark.test";
const UNAUTHENTICATED = {
    status: 401,
    body: '{"code": "unauthenticated", "message": "No token."}',
};

const createClient = options =>
    createHttpClient({
        fetch,
        serverUrl: SERVER_URL,
        token: "token",
        ...options,
    });

/** Answers the request of `pendingResult`. Resolves the native request, and the result or error. */
const answerRequest = async (pendingResult, response) => {
    const request = acceptRequest();
    emitResponse(request, response);
    return { request, result: await pendingResult.catch(error => error) };
};

it("sends the token and an encoded query", async () => {
    const { request } = await answerRequest(
        fetchPullPage(createClient(), "a+b="),
        { body: '{"cursor": "next"}' },
    );

    expect(request).toMatchObject({
        method: "GET",
        url: `${SERVER_URL}/sync?since=a%2Bb%3D`,
        headers: { authorization: "Bearer token" },
    });
});

it("resolves the parsed body", async () => {
    const { result } = await answerRequest(fetchProfile(createClient()), {
        body: '{"modules": ["audits"]}',
    });

    expect(result).toEqual({ modules: ["audits"] });
});

it("resolves a 204 response", async () => {
    const { result } = await answerRequest(postLogout(createClient()), {
        status: 204,
        body: "",
    });

    expect(result).toBeUndefined();
});

it("sends an object as a JSON string", async () => {
    const { request } = await answerRequest(
        postLogin(createClient(), { email: "zoë@example.com" }),
        { body: '{"token": "new"}' },
    );

    expect(request).toMatchObject({
        headers: { "content-type": "application/json" },
        data: { string: '{"email":"zoë@example.com"}' },
    });
});

describe("a photo upload", () => {
    const photo = { id: "1", source: "camera", takenAt: "2026-03-02T09:00Z" };
    const filePart = {
        uri: "file:///documents/1.jpg",
        name: "1.jpg",
        type: "image/jpeg",
    };
    const uploadPhoto = () =>
        answerRequest(postPhoto(createClient(), photo, filePart), {
            body: '{"remoteKey": "key"}',
        });

    it("passes the file's URI as a form part", async () => {
        const { request } = await uploadPhoto();

        expect(request.data.formData).toContainEqual(
            expect.objectContaining({ ...filePart, fieldName: "file" }),
        );
    });

    it("leaves Content-Type to the native module, which adds the boundary", async () => {
        const { request } = await uploadPhoto();

        expect(request.headers).not.toHaveProperty("content-type");
    });
});

it("reports a transport failure as a network error", async () => {
    const result = fetchProfile(createClient());

    emitFailure(acceptRequest(), "Unable to resolve host");

    await expect(result).rejects.toMatchObject({ code: "network_error" });
});

it("aborts the native request when the client closes", async () => {
    const client = createClient();
    const result = fetchProfile(client);
    const request = acceptRequest();

    client.close();

    await expect(result).rejects.toThrow("Aborted");
    expect(Networking.abortRequest).toHaveBeenCalledWith(request.id);
});

describe("a redirect to another host", () => {
    const redirectedResponse = {
        ...UNAUTHENTICATED,
        url: "https://www.aislemark.test/me",
    };

    it("is not a refusal, so a queued item stays pending", async () => {
        const { result } = await answerRequest(fetchProfile(createClient()), {
            ...redirectedResponse,
            status: 405,
        });

        expect(result.code).toBe("unexpected_response");
        expect(isRefusal(result)).toBe(false);
    });

    it("does not end the session", async () => {
        const onUnauthenticated = jest.fn();

        await answerRequest(
            fetchProfile(createClient({ onUnauthenticated })),
            redirectedResponse,
        );

        expect(onUnauthenticated).not.toHaveBeenCalled();
    });

    it("is not inferred from a response URL without the default port", async () => {
        const client = createClient({ serverUrl: `${SERVER_URL}:443` });

        const { result } = await answerRequest(fetchProfile(client), {
            ...UNAUTHENTICATED,
            url: `${SERVER_URL}/me`,
        });

        expect(result.code).toBe("unauthenticated");
    });
});
