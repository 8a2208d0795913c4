import { createEmitter } from "../../src/Domain/createEmitter";

export const createFakeNetwork = () => {
    const emitter = createEmitter();
    let isConnected = true;
    return {
        subscribe: listener => {
            listener(isConnected);
            return emitter.subscribe(listener);
        },

        isConnected: () => isConnected,
        setConnected: value => {
            if (value !== isConnected) {
                isConnected = value;
                emitter.emit(value);
            }
        },
    };
};
