/** Returns a function that runs each asynchronous task after the previous one has settled. */
export const createSerialQueue = () => {
    let lastResult = Promise.resolve();
    return task => {
        const runTask = () => task();
        lastResult = lastResult.then(runTask, runTask);
        return lastResult;
    };
};
