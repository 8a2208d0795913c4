import { DEFAULT_POSITION, offsetPosition } from "../fakes/fakeLocation";
import { buildStore, buildTemplate, buildUser, buildVisit } from "./factories";
import { openTab, pressButton, renderSignedInApp } from "./renderApp";

export const auditor = buildUser();
export const template = buildTemplate();
/** The fake location starts at this store. */
export const nearStore = buildStore({ name: "Station Road" });
export const farStore = buildStore({
    name: "Airport Road",
    ...offsetPosition(DEFAULT_POSITION, 4800),
});

export const buildOwnVisit = overrides =>
    buildVisit({ assignee: auditor, store: nearStore, template, ...overrides });

/** Resolves the auditor's phone with Home open. By default the plan has one visit, to `nearStore`. */
export const renderAuditorApp = ({
    visits = [buildOwnVisit()],
    audits = [],
    ...options
} = {}) =>
    renderSignedInApp({
        user: auditor,
        records: {
            stores: [nearStore, farStore],
            templates: [template],
            visits,
            audits,
        },
        ...options,
    });

export const openVisit = async store => {
    await openTab("Plan");
    await pressButton(new RegExp(store.name));
};
