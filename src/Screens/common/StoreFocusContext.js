import { createContext } from "react";

/** Provides `App`'s optional `onStoreFocus(store)`, which the Check-in screen calls when it opens. */
export const StoreFocusContext = createContext(undefined);
