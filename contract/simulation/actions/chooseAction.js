import { createActionContext, pickItem } from "./actionContext";
import { AUDIT_ACTIONS } from "./auditActions";
import { MANAGEMENT_ACTIONS } from "./managementActions";
import { SYNC_CENTER_ACTIONS } from "./syncCenterActions";
import { TICKET_ACTIONS } from "./ticketActions";

// An action that needs several earlier ones has a higher `weight`, so that short runs reach it.
const ACTIONS = [
    ...AUDIT_ACTIONS,
    ...TICKET_ACTIONS,
    ...MANAGEMENT_ACTIONS,
    ...SYNC_CENTER_ACTIONS,
];

/** Resolves `{ name, phone, runAction }` for an action that some phone's current data allows. */
export const chooseAction = async (
    simulation,
    { actionIndex, targetIndex, variantIndex },
) => {
    const phoneContexts = await Promise.all(
        simulation.phones.map(async phone => ({
            phone,
            context: await createActionContext(simulation, phone, variantIndex),
        })),
    );
    const weightedActions = ACTIONS.flatMap(action => {
        const candidates = phoneContexts
            .filter(({ context }) => context)
            .flatMap(({ phone, context }) =>
                action
                    .listTargets(context)
                    .map(target => ({ phone, context, target })),
            );
        return candidates.length > 0
            ? Array(action.weight).fill({ action, candidates })
            : [];
    });
    const { action, candidates } = pickItem(weightedActions, actionIndex);
    const { phone, context, target } = pickItem(candidates, targetIndex);
    return {
        name: action.name,
        phone,
        runAction: () => action.runAction(context, target),
    };
};
