import { MINUTE_MS } from "../../src/Config/durations";
import { createFlaskOrganisation } from "../support/flaskBackend";
import { pickItem } from "./actions/actionContext";
import { chooseAction } from "./actions/chooseAction";
import { createLedger } from "./ledger";
import { createNetwork } from "./network";
import { createSimulatedPhone } from "./simulatedPhone";

// The fixture adds these to one user per role. Each plan visits both stores.
const ORGANISATION_DESCRIPTION = {
    users: {
        secondAuditor: { role: "auditor" },
        secondResolver: { role: "resolver" },
    },
    stores: [{}, {}],
    plans: [{ assignee: "auditor" }, { assignee: "secondAuditor" }],
};
// The errors that a screen shows instead of "Saved".
const REPORTED_ERROR_CODES = ["storage_failed", "item_in_progress"];
const POLL_INTERVAL_MS = 2 * MINUTE_MS;
const MAX_RECOVERY_REQUEST_COUNT = 200;

const createSimulation = async () => {
    const organisation = await createFlaskOrganisation(
        ORGANISATION_DESCRIPTION,
    );
    const users = Object.values(organisation.users);
    const events = [];
    const logEvent = (name, ...details) => events.push({ name, details });
    const phones = users.map(user =>
        createSimulatedPhone(user, name =>
            logEvent(`storage ${name}`, user.name),
        ),
    );
    const recordIds = [
        ...users,
        ...organisation.stores,
        ...organisation.visits,
    ].map(({ id }) => id);
    let serialNumber = 0;
    return {
        organisation,
        phones,
        events,
        logEvent,
        network: createNetwork(logEvent),
        ledgersByPhone: new Map(phones.map(phone => [phone, createLedger()])),
        photoContentsById: new Map(),
        startTime: Date.now(),
        takeSerialNumber: () => ++serialNumber,
        /** Returns the index of `id` in the order of first appearance. */
        getRecordIndex: id =>
            recordIds.includes(id)
                ? recordIds.indexOf(id)
                : recordIds.push(id) - 1,
    };
};

const ignoreReportedError = error => {
    if (!REPORTED_ERROR_CODES.includes(error.code)) {
        throw error;
    }
};

const openSessions = async ({ phones }) => {
    for (const phone of phones) {
        await phone.openSession();
    }
};

const runStep = async (simulation, step) => {
    const { network, phones, logEvent } = simulation;
    jest.advanceTimersByTime(step.elapsedMs);

    const signalledPhone = pickItem(phones, step.signalledPhoneIndex);
    signalledPhone.setStorageFault(step.signalFaults.storageFault);
    await signalledPhone.openSession();
    signalledPhone.appProcess.services.socket.emitSignal();
    await network.exchangeRequests(
        signalledPhone,
        step.signalFaults.networkFaultNames,
    );

    await openSessions(simulation);
    const { name, phone, runAction } = await chooseAction(simulation, step);
    logEvent(`action ${name}`, phone.user.name);
    phone.setStorageFault(step.actionFaults.storageFault);
    // The writes of the action interleave with those that a delayed response causes.
    phone.deliverDelayedResponses();
    await phone.appProcess.waitUnlessKilled(
        runAction().catch(ignoreReportedError),
    );
    await network.exchangeRequests(phone, step.actionFaults.networkFaultNames);
};

/** Lets the app's own timers trigger each sync: no user acts and no socket signal arrives. */
const runPollInterval = async ({ network, phones }) => {
    jest.advanceTimersByTime(POLL_INTERVAL_MS);
    for (const phone of phones) {
        let requestCount = 0;
        while (await network.exchangeRequest(phone, "none")) {
            requestCount += 1;
            if (requestCount > MAX_RECOVERY_REQUEST_COUNT) {
                throw new Error(
                    `The phone of ${phone.user.name} exceeded ${MAX_RECOVERY_REQUEST_COUNT} requests.`,
                );
            }
        }
    }
};

/** Runs `steps`, stops the faults, lets the phones recover, and resolves the simulation. */
export const runSimulation = async steps => {
    const simulation = await createSimulation();
    await openSessions(simulation);
    for (const phone of simulation.phones) {
        await simulation.network.exchangeRequest(phone, "none");
    }
    for (const step of steps) {
        await runStep(simulation, step);
    }
    simulation.phones.forEach(phone => phone.setStorageFault(null));
    await openSessions(simulation);
    // Faults outlast the steps: an unanswered request times out, and a revoked token gets its 401.
    await runPollInterval(simulation);
    await openSessions(simulation);
    // One interval sends every outbox, and the next pulls what the other phones sent.
    await runPollInterval(simulation);
    await runPollInterval(simulation);
    return simulation;
};
