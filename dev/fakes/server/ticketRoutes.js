import { hasModule } from "../../../src/Domain/access";
import { canReadAudit } from "../../../src/Domain/audits/access";
import { findTickets } from "../../../src/Domain/tickets/filters";
import { assertAccepted, requireRecord } from "./apiErrors";
import { selectPage } from "./selectPage";

const BOOLEAN_FILTER_NAMES = ["unassigned", "overdue", "archived"];

const checkModule = user =>
    assertAccepted(hasModule(user, "tickets"), 403, "forbidden");

const parseQuery = query =>
    Object.fromEntries(
        [...query].map(([name, value]) => [
            name,
            BOOLEAN_FILTER_NAMES.includes(name) ? value === "true" : value,
        ]),
    );

const isInDateRange = (instant, firstDate, lastDate, timeZone) => {
    // The Canadian locale formats a date as yyyy-MM-dd.
    const date =
        instant && new Date(instant).toLocaleDateString("en-CA", { timeZone });
    return (!firstDate || date >= firstDate) && (!lastDate || date <= lastDate);
};

const listTickets = ({ query, state: { database }, user }) => {
    checkModule(user);
    const {
        cursor,
        limit,
        raisedFrom,
        raisedTo,
        resolvedFrom,
        resolvedTo,
        ...filters
    } = parseQuery(query);
    const [{ timeZone }] = database.getRecords("organisationSettings");
    const tickets = findTickets(database, filters, Date.now()).filter(
        ticket =>
            isInDateRange(ticket.createdAt, raisedFrom, raisedTo, timeZone) &&
            isInDateRange(
                ticket.resolvedAt,
                resolvedFrom,
                resolvedTo,
                timeZone,
            ),
    );
    return selectPage(tickets, query);
};

const readTicket = ({ params, state: { database }, user }) => {
    checkModule(user);
    const ticket = requireRecord(database, "tickets", params.ticketId);
    const audit = database.getRecord("audits", ticket.auditId);
    const readableAudit =
        audit && canReadAudit(user, audit)
            ? { templateId: audit.templateId, startedAt: audit.startedAt }
            : null;
    return { ...ticket, readableAudit };
};

export const TICKET_ROUTES = [
    { method: "GET", pattern: /^\/tickets$/, handleRequest: listTickets },
    {
        method: "GET",
        pattern: /^\/tickets\/(?<ticketId>[^/]+)$/,
        handleRequest: readTicket,
    },
];
