/** Creates a listener set whose `subscribe` returns `unsubscribe`. */
export const createEmitter = () => {
    const listeners = new Set();
    return {
        subscribe: listener => {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },
        emit: (...args) =>
            [...listeners].forEach(listener => listener(...args)),
        getListenerCount: () => listeners.size,
    };
};
