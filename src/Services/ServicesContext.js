import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

/** Returns the `services` object passed to `App`; docs/services.md describes it. */
export const useServices = () => useContext(ServicesContext);
