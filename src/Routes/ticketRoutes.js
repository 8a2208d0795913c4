import TicketDetailScreen from "../Screens/tickets/TicketDetailScreen";
import TicketEditScreen from "../Screens/tickets/TicketEditScreen";
import TicketFormScreen from "../Screens/tickets/TicketFormScreen";
import TicketListScreen from "../Screens/tickets/TicketListScreen";
import TicketNoteScreen from "../Screens/tickets/TicketNoteScreen";

const modules = ["tickets"];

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
