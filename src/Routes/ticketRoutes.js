import TicketDetailScreen from "../Screens/tickets/TicketDetailScreen";
import TicketEditScreen from "../Screens/tickets/TicketEditScreen";
import TicketFormScreen from "../Screens/tickets/TicketFormScreen";
import TicketListScreen from "../Screens/tickets/TicketListScreen";
import TicketNoteScreen from "../Screens/tickets/TicketNoteScreen";
import TicketsTabScreen from "../Screens/tickets/TicketsTabScreen";

const modules = ["tickets"];

export const TICKETS_TAB_ROUTE = {
    name: "Tickets",
    label: "Tickets",
    icon: "wrench-outline",
    component: TicketsTabScreen,
    modules,
};

export const TICKET_ROUTES = [
    { name: "TicketList", component: TicketListScreen, modules },
    {
        name: "TicketDetail",
        component: TicketDetailScreen,
        modules,
        path: "tickets/:ticketId",
    },
    { name: "TicketForm", component: TicketFormScreen, modules },
    { name: "TicketEdit", component: TicketEditScreen, modules },
    { name: "TicketNote", component: TicketNoteScreen, modules },
];
