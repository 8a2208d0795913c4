import { v4 as createUuid } from "uuid";
import { createEmitter } from "../../src/Domain/createEmitter";
import { buildNotification } from "../testing/buildNotification";

export const createFakePushService = () => {
    const messageEmitter = createEmitter();
    const openEmitter = createEmitter();
    const token = createUuid();
    let isConnected = false;

    return {
        register: async () => token,
        onMessage: messageEmitter.subscribe,
        onOpen: openEmitter.subscribe,
        openMessage: openEmitter.emit,
        connect: () => {
            isConnected = true;
            return {
                close: () => {
                    isConnected = false;
                },
            };
        },

        token,
        /** Delivers an event of `kind` "assignment", "approval" or "ticket", while connected. */
        emitMessage: (kind, overrides) => {
            if (isConnected) {
                messageEmitter.emit(buildNotification({ kind, ...overrides }));
            }
        },
    };
};
