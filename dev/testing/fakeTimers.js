// Friday 8 January at local noon, which has the same date in UTC, the fake organisation's time zone.
const START_TIME = new Date(2027, 0, 8, 12);

/** Microtasks stay real, because Node's `fetch` classes need them to read a body. */
export const installFakeTimers = () => {
    jest.useFakeTimers({
        doNotFake: ["nextTick", "queueMicrotask"],
        now: START_TIME,
    });
};
