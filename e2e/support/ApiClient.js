import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "../../scripts/environment";

/** Calls the real API, as the user whose `token` it has. Each method throws unless the status is 2xx. */
export class ApiClient {
    constructor(request, token) {
        this.request = request;
        this.headers = token ? { Authorization: `Bearer ${token}` } : {};
    }

    async fetchJson(url, options) {
        const response = await this.request.fetch(url, {
            ...options,
            headers: this.headers,
        });
        const body = await response.text();
        if (!response.ok()) {
            throw new Error(`${url} returned ${response.status()}: ${body}`);
        }
        return body ? JSON.parse(body) : null;
    }

    get(url, params) {
        return this.fetchJson(url, { params });
    }

    post(url, data) {
        return this.fetchJson(url, { method: "POST", data });
    }

    /** Sends one outbox item, and resolves its `entityId` with the response's `records`. */
    async sendItem({ entity, op, payload, entityId = randomUUID() }) {
        const item = {
            id: randomUUID(),
            entity,
            entityId,
            op,
            payload,
            sentAt: new Date().toISOString(),
        };
        return { entityId, ...(await this.post("/outbox", item)) };
    }

    /** Resolves every record of `collectionName` in the user's scope. A test's organisation fits in one page. */
    async pullRecords(collectionName) {
        const { records, cursor } = await this.get("/sync");
        // A full pull omits a record that changes while it runs, and the next delta has it.
        const delta = await this.get("/sync", { since: cursor });
        return delta.records[collectionName]
            ? this.pullRecords(collectionName)
            : (records[collectionName] ?? []);
    }

    /** Uploads dev/seed/photos/`name`.jpg, and resolves the photo's ID. */
    async uploadPhoto(name = "shelves") {
        const id = randomUUID();
        const file = fs.createReadStream(
            path.join(ROOT_DIRECTORY, "dev/seed/photos", `${name}.jpg`),
        );
        await this.fetchJson("/photos", {
            method: "POST",
            multipart: {
                id,
                source: "camera",
                takenAt: new Date().toISOString(),
                file,
            },
        });
        return id;
    }
}
