import { sortBy, sortByName } from "../Domain/arrays";
import { joinVisitRecords } from "../Domain/plans/planProgress";
import { canTakeVisits } from "../Domain/plans/planRefusals";
import { findSelectableVisits } from "../Domain/plans/visitSelection";
import { getActiveTemplates } from "../Domain/templates/versions";
import { useHasModule, useSession } from "./session";
import { useLocalQuery } from "./useLocalQuery";

const VISIT_COLLECTIONS = ["visits", "stores", "templates", "users"];

const readVisits = (view, fieldName, value) =>
    joinVisitRecords(
        view,
        sortBy(
            view.findRecords("visits", fieldName, value),
            visit => visit.order,
        ),
    );

/** Returns the IDs of the queued creates that an item about `visits` may have to wait for. */
export const listVisitDependencies = (visits, assigneeId) =>
    [
        ...new Set([
            assigneeId,
            ...visits.flatMap(visit => [
                visit.batchId,
                visit.storeId,
                visit.templateId,
            ]),
        ]),
    ].filter(Boolean);

/** `data` is the record view that `Domain/plans` reads, so that a form previews its change as it is typed. */
export const usePlanningView = () =>
    useLocalQuery({
        queryKey: ["visits", "planningView"],
        collections: [...VISIT_COLLECTIONS, "userAccounts"],
        read: view => view,
    });

/** The users who can be given visits, by name. */
export const useAssignees = () =>
    useLocalQuery({
        queryKey: ["users", "visitAssignees"],
        collections: ["users", "userAccounts"],
        read: view =>
            sortByName(
                view
                    .getRecords("users")
                    .filter(user => canTakeVisits(view, user)),
            ),
    });

/** Every auditor's visits on `date`; see `joinVisitRecords`. */
export const useTeamVisits = date =>
    useLocalQuery({
        queryKey: ["visits", "team", date],
        collections: [...VISIT_COLLECTIONS, "checkIns"],
        read: view => readVisits(view, "date", date),
    });

/** The dates on which any auditor has a visit. */
export const useTeamVisitDates = () =>
    useLocalQuery({
        queryKey: ["visits", "teamDates"],
        collections: ["visits"],
        read: view => [
            ...new Set(view.getRecords("visits").map(visit => visit.date)),
        ],
    });

/** The plan with its `assignee` and its `visits` in order; `data` is null without `planId`. */
export const useBeatPlan = planId =>
    useLocalQuery({
        queryKey: ["beatPlans", "withVisits", planId],
        collections: [...VISIT_COLLECTIONS, "beatPlans", "checkIns"],
        read: view => {
            const plan = view.getRecord("beatPlans", planId);
            return (
                plan && {
                    ...plan,
                    assignee: view.getRecord("users", plan.assigneeId),
                    visits: readVisits(view, "beatPlanId", planId),
                }
            );
        },
    });

/**
 * Counts the planned visits that the `VisitSelection` route offers for the same `filters`:
 * `{ assigneeId?, storeId?, templateFamilyId? }`.
 */
export const useOpenVisitCount = filters => {
    const canPlan = useHasModule("beat_plans");
    return useLocalQuery({
        queryKey: ["visits", "openCount", filters, canPlan],
        collections: ["visits", "templates", "users"],
        read: view =>
            canPlan
                ? findSelectableVisits(
                      view,
                      { ...filters, status: "planned" },
                      Date.now(),
                  ).length
                : 0,
    });
};

/** Returns `deletePlan(plan)`, which cancels the visits of a `useBeatPlan` plan that have not started. */
export const useDeletePlan = () => {
    const { outbox } = useSession();
    return plan =>
        outbox.enqueueItem({
            entity: "beatPlan",
            op: "update",
            entityId: plan.id,
            payload: {
                baseUpdatedAt: plan.updatedAt ?? null,
                visits: [],
                removedVisitIds: plan.visits.map(visit => visit.id),
            },
            dependsOn: listVisitDependencies(plan.visits),
        });
};

/** Which of the records that field work needs exist. */
export const useSetUpProgress = () =>
    useLocalQuery({
        queryKey: ["beatPlans", "setUpProgress"],
        collections: [
            "stores",
            "templates",
            "users",
            "userAccounts",
            "beatPlans",
        ],
        read: view => ({
            hasStores: view.getRecords("stores").some(store => store.active),
            hasTemplates:
                getActiveTemplates(view.getRecords("templates")).length > 0,
            hasAssignees: view
                .getRecords("users")
                .some(user => canTakeVisits(view, user)),
            hasPlans: view.getRecords("beatPlans").length > 0,
        }),
    });

/** The users who have a visit on the phone, deactivated ones too, by name. */
export const useVisitOwners = () =>
    useLocalQuery({
        queryKey: ["users", "visitOwners"],
        collections: ["users", "visits"],
        read: view => {
            const ownerIds = new Set(
                view.getRecords("visits").map(visit => visit.assigneeId),
            );
            return sortByName(
                view.getRecords("users").filter(user => ownerIds.has(user.id)),
            );
        },
    });
