import { createEmitter } from "./createEmitter";

export const createFakeAppState = () => {
    const emitter = createEmitter();
    return {
        subscribe: emitter.subscribe,

        setActive: isActive => emitter.emit(isActive),
    };
};
