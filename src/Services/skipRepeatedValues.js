/** Wraps `listener` so that it is not called twice in a row with the same value. */
export const skipRepeatedValues = listener => {
    let previousValue;
    return value => {
        if (value !== previousValue) {
            previousValue = value;
            listener(value);
        }
    };
};
