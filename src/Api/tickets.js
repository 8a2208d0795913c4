/** @typedef {import("./schema").components["schemas"]} Schemas */

/**
 * @param {import("./schema").paths["/tickets"]["get"]["parameters"]["query"]} query
 * @returns {Promise<Schemas["TicketPage"]>}
 */
export const fetchTicketPage = (client, query) =>
    client.sendRequest("GET", "/tickets", {
        params: { query },
        expectedKey: "items",
    });

/** @returns {Promise<Schemas["TicketDetail"]>} */
export const fetchTicket = (client, ticketId) =>
    client.sendRequest("GET", "/tickets/{ticket_id}", {
        params: { path: { ticket_id: ticketId } },
        expectedKey: "events",
    });
