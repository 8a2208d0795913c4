/** Microtasks stay real, because Node's `fetch` classes need them to read a body. */
export const installFakeTimers = options =>
    jest.useFakeTimers({
        doNotFake: ["nextTick", "queueMicrotask"],
        ...options,
    });
