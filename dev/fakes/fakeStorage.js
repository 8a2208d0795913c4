const createInstance = assertWritable => {
    const values = new Map();
    const getValue = key => values.get(key) ?? null;
    const setMany = async entries => {
        assertWritable();
        Object.entries(entries).forEach(([key, value]) =>
            values.set(key, value),
        );
    };
    const removeMany = async keys => keys.forEach(key => values.delete(key));
    return {
        getItem: async key => getValue(key),
        setItem: (key, value) => setMany({ [key]: value }),
        removeItem: key => removeMany([key]),
        getMany: async keys =>
            Object.fromEntries(keys.map(key => [key, getValue(key)])),
        setMany,
        removeMany,
        getAllKeys: async () => [...values.keys()],
    };
};

/** Creates the `createStorage` service, which returns the same instance for the same name. */
export const createFakeStorageFactory = () => {
    const instances = new Map();
    let writeError = null;

    const assertWritable = () => {
        if (writeError) {
            throw writeError;
        }
    };

    const createStorage = name => {
        if (!instances.has(name)) {
            instances.set(name, createInstance(assertWritable));
        }
        return instances.get(name);
    };

    return Object.assign(createStorage, {
        /** Makes `setItem` and `setMany` reject with `error`, as on a full disk; `null` ends it. */
        setWriteError: error => {
            writeError = error;
        },
    });
};
