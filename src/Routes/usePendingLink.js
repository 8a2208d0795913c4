import { useCallback, useEffect, useState } from "react";
import { useServices } from "../Services/ServicesContext";

/** Keeps the last received link as `url` until `clearUrl` is called, so that it survives sign-in. */
export const usePendingLink = () => {
    const { links } = useServices();
    const [url, setUrl] = useState(null);

    useEffect(() => {
        links
            .getInitialUrl()
            .then(initialUrl => initialUrl && setUrl(initialUrl));
        return links.subscribe(setUrl);
    }, [links]);

    const clearUrl = useCallback(() => setUrl(null), []);
    return { url, clearUrl };
};
