import { createEmitter } from "../../src/Domain/createEmitter";

export const createFakeAppState = () => {
    const emitter = createEmitter();
    return {
        subscribe: emitter.subscribe,

        setActive: isActive => emitter.emit(isActive),
    };
};
