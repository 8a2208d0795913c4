import { createContext, useContext } from "react";
import { useStore } from "zustand";
import { hasModule } from "../Domain/access";

export const SessionControllerContext = createContext(null);
export const SessionContext = createContext(null);

export const useSessionController = () => useContext(SessionControllerContext);

export const useSessionState = selector =>
    useStore(useSessionController().store, selector);

/** For query modules. Screens use their hooks instead. */
export const useSession = () => useContext(SessionContext);

/** @returns {import("../Api/schema").components["schemas"]["Profile"]} */
export const useCurrentUser = () => useSessionState(state => state.user);

/** Returns whether the user has at least one of `modules`. */
export const useHasModule = (...modules) =>
    useSessionState(state => hasModule(state.user, ...modules));
