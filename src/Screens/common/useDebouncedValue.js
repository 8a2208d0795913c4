import { useEffect, useState } from "react";

const DEBOUNCE_MS = 300;

/** Returns `value` once it has stopped changing, for a search that runs on the server. */
export const useDebouncedValue = value => {
    const [debouncedValue, setDebouncedValue] = useState(value);
    useEffect(() => {
        const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
        return () => clearTimeout(timer);
    }, [value]);
    return debouncedValue;
};
