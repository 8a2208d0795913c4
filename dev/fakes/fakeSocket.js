import { createEmitter } from "../../src/Domain/createEmitter";

export const createFakeSocket = () => {
    const signalEmitter = createEmitter();
    let isReachable = true;

    const emitSignal = () => isReachable && signalEmitter.emit();

    return {
        connect: ({ onSignal }) => ({
            isConnected: () => isReachable,
            close: signalEmitter.subscribe(() => onSignal()),
        }),

        emitSignal,
        /** Loses or restores the connection. Restoring it is a signal, as in the real adapter. */
        setReachable: value => {
            isReachable = value;
            emitSignal();
        },
        getOpenConnectionCount: signalEmitter.getListenerCount,
    };
};
