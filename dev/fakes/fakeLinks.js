import { createEmitter } from "../../src/Domain/createEmitter";

export const createFakeLinks = () => {
    const emitter = createEmitter();
    let initialUrl = null;
    return {
        getInitialUrl: async () => initialUrl,
        subscribe: emitter.subscribe,

        setInitialUrl: url => {
            initialUrl = url;
        },
        openUrl: url => emitter.emit(url),
    };
};
