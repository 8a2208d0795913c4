import { useState } from "react";
import { useForm } from "react-hook-form";
import Card from "../../Components/Card";
import Screen from "../../Components/Screen";
import ScreenFooter from "../../Components/ScreenFooter";
import ScreenScroll from "../../Components/ScreenScroll";
import { formatTicketName } from "../../Domain/tickets/display";
import { useEditTicket } from "../../Queries/tickets";
import { useCloseSavedForm } from "../common/useCloseSavedForm";
import TicketFields from "./TicketFields";
import TicketLoader from "./TicketLoader";

const EditForm = ({ ticket, initialValues, replacedItemId }) => {
    const [baseTicket] = useState(ticket);
    const { category, priority, description } = baseTicket;
    const form = useForm({
        defaultValues: { category, priority, description, ...initialValues },
    });
    const closeSavedForm = useCloseSavedForm(form.formState.isDirty);
    const editTicket = useEditTicket();

    const saveChanges = form.handleSubmit(async values => {
        const changedEntries = Object.entries({
            ...values,
            description: values.description.trim(),
        }).filter(
            ([name, value]) =>
                value !== baseTicket[name] || name in initialValues,
        );
        if (changedEntries.length > 0) {
            await editTicket(
                baseTicket,
                { changes: Object.fromEntries(changedEntries) },
                replacedItemId,
            );
        }
        closeSavedForm("Ticket saved");
    });

    return (
        <Screen
            title="Edit ticket"
            subtitle={formatTicketName(ticket)}
            footer={
                <ScreenFooter
                    primary={{
                        label: "Save ticket",
                        isBusy: form.formState.isSubmitSuccessful,
                        onPress: saveChanges,
                    }}
                />
            }
        >
            <ScreenScroll>
                <Card>
                    <TicketFields control={form.control} />
                </Card>
            </ScreenScroll>
        </Screen>
    );
};

const TicketEditScreen = ({ route }) => {
    const { ticketId, replacedItemId, ...initialValues } = route.params;
    return (
        <TicketLoader ticketId={ticketId}>
            {ticket => (
                <EditForm
                    ticket={ticket}
                    initialValues={initialValues}
                    replacedItemId={replacedItemId}
                />
            )}
        </TicketLoader>
    );
};

export default TicketEditScreen;
