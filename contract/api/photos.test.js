import { v4 as createUuid } from "uuid";
import { describePhotoDownload } from "../../src/Api/photos";
import {
    BACKEND_NAMES,
    createScenario,
    raiseTicket,
    uploadPhoto,
} from "../support/contractScenario";
import { createJpeg } from "../support/createJpeg";

describe.each(BACKEND_NAMES)("on %s", backendName => {
    let scenario;
    let clients;

    beforeEach(async () => {
        scenario = await createScenario(backendName);
        ({ clients } = scenario);
    });

    const downloadPhoto = (client, photoId) => {
        const { url, headers } = describePhotoDownload(client, photoId);
        return scenario.fetch(new Request(url, { headers }));
    };

    it("returns the same remoteKey for a repeated upload", async () => {
        const { id, remoteKey } = await uploadPhoto(clients.auditor);

        expect(await uploadPhoto(clients.auditor, { id })).toEqual({
            id,
            remoteKey,
        });
    });

    it("serves a ticket's photo to a resolver", async () => {
        const content = await createJpeg("Leak");
        const { id } = await uploadPhoto(clients.auditor, { content });
        await raiseTicket(scenario, { photoIds: [id] });

        const response = await downloadPhoto(clients.resolver, id);

        expect(Buffer.from(await response.arrayBuffer())).toEqual(content);
    });

    it("returns 404 for an unknown photo", async () => {
        expect(
            (await downloadPhoto(clients.auditor, createUuid())).status,
        ).toBe(404);
    });

    it("lists the unknown photo IDs of a refused record", async () => {
        const { id } = await uploadPhoto(clients.auditor);
        const unknownId = createUuid();

        await expect(
            raiseTicket(scenario, { photoIds: [id, unknownId] }),
        ).rejects.toMatchObject({
            status: 422,
            code: "unknown_photo",
            details: { photoIds: [unknownId] },
        });
    });

    it("treats another user's photo as unknown", async () => {
        const { id } = await uploadPhoto(clients.resolver);

        await expect(
            raiseTicket(scenario, { photoIds: [id] }),
        ).rejects.toMatchObject({ code: "unknown_photo" });
    });

    it("refuses an upload under another user's photo ID", async () => {
        const { id } = await uploadPhoto(clients.resolver);

        await expect(
            uploadPhoto(clients.auditor, { id }),
        ).rejects.toMatchObject({ status: 409, code: "already_exists" });
    });
});
