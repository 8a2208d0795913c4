import vectors from "../../../contract/vectors/ticketTransitions.json";
import { canPerformAction, TARGET_STATUSES } from "./rules";

const { actors, statuses, transitions } = vectors;
const ASSIGNEE_IDS = { self: "user", other: "other", none: null };
const actions = [...new Set(transitions.map(({ action }) => action))];
const cases = actions.flatMap(action =>
    statuses.map(status => ({
        action,
        status,
        expectedActors:
            transitions.find(
                item => item.action === action && item.fromStatus === status,
            )?.permittedActors ?? [],
    })),
);

const listPermittedActors = (action, ticketValues) =>
    actors
        .filter(({ role, isRaiser, assignee }) => {
            const ticket = {
                raisedBy: isRaiser ? "user" : "other",
                assigneeId: ASSIGNEE_IDS[assignee],
                ...ticketValues,
            };
            return canPerformAction({ id: "user", role }, ticket, action);
        })
        .map(actor => actor.name);

it.each(cases)(
    "permits $action from $status to $expectedActors",
    ({ action, status, expectedActors }) => {
        expect(listPermittedActors(action, { status })).toEqual(expectedActors);
    },
);

it.each(transitions)(
    "permits nobody to $action an archived $fromStatus ticket",
    ({ action, fromStatus }) => {
        expect(
            listPermittedActors(action, {
                status: fromStatus,
                archivedAt: "2027-01-08T09:00:00Z",
            }),
        ).toEqual([]);
    },
);

it.each(transitions)(
    "$action leads from $fromStatus to $toStatus",
    ({ action, fromStatus, toStatus }) => {
        expect(TARGET_STATUSES[action] ?? fromStatus).toBe(toStatus);
    },
);
