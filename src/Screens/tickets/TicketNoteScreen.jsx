import { useState } from "react";
import { useForm } from "react-hook-form";
import { v4 as createUuid } from "uuid";
import Card from "../../Components/Card";
import Divider from "../../Components/Divider";
import ControlledField from "../../Components/forms/ControlledField";
import TextField from "../../Components/forms/TextField";
import ListRow from "../../Components/ListRow";
import Screen from "../../Components/Screen";
import ScreenFooter from "../../Components/ScreenFooter";
import ScreenScroll from "../../Components/ScreenScroll";
import { MAX_NOTE_LENGTH } from "../../Config/limits";
import {
    formatTicketName,
    getCategoryIcon,
} from "../../Domain/tickets/display";
import { createTextValidator } from "../../Domain/validation";
import {
    useAddTicketComment,
    useArchiveTicket,
    useChangeTicketStatus,
} from "../../Queries/tickets";
import { useCloseSavedForm } from "../common/useCloseSavedForm";
import TicketLoader from "./TicketLoader";
import { useTicketPhotosField } from "./useTicketPhotosField";

const NOTE_FORMS = {
    comment: {
        title: "Add comment",
        savedMessage: "Comment added",
        submitButton: { label: "Post comment" },
        field: {
            label: "Comment",
            placeholder: "Share an update or ask a question",
        },
        requiredMessage: "Enter a comment.",
    },
    resolve: {
        title: "Resolve ticket",
        savedMessage: "Ticket resolved",
        submitButton: { label: "Mark as resolved", icon: "check" },
        field: {
            label: "Resolution note",
            placeholder: "What was done to fix it?",
        },
        requiredMessage: "Add a note to resolve this ticket.",
    },
    reopen: {
        title: "Reopen ticket",
        savedMessage: "Ticket reopened",
        submitButton: { label: "Reopen ticket" },
        field: {
            label: "Note (optional)",
            placeholder: "What is still wrong?",
        },
    },
    archive: {
        title: "Archive ticket",
        savedMessage: "Ticket archived",
        submitButton: { label: "Archive ticket", variant: "danger" },
        field: {
            label: "Reason",
            placeholder: "For example, raised twice",
            hint: "It leaves work lists and Insights, and stays in history. This can't be undone.",
        },
        requiredMessage: "Enter a reason.",
    },
};

const useSaveNote = (ticket, action, replacedItemId) => {
    // A change that arrives while the user is typing must conflict, because they have not seen it.
    const [baseTicket] = useState(ticket);
    const [commentId] = useState(() => createUuid());
    const addComment = useAddTicketComment();
    const archiveTicket = useArchiveTicket();
    const changeStatus = useChangeTicketStatus();
    return (text, photoIds) => {
        if (action === "comment") {
            return addComment(
                commentId,
                { ticketId: ticket.id, text, photoIds },
                replacedItemId,
            );
        }
        return action === "archive"
            ? archiveTicket(baseTicket, { text }, replacedItemId)
            : changeStatus(
                  baseTicket,
                  { action, text, photoIds },
                  replacedItemId,
              );
    };
};

const NoteForm = ({ ticket, action, text, photoIds, replacedItemId }) => {
    const { title, savedMessage, submitButton, field, requiredMessage } =
        NOTE_FORMS[action];
    const form = useForm({
        defaultValues: { text: text ?? "", photoIds: photoIds ?? [] },
    });
    const photos = useTicketPhotosField(form, ticket.id);
    const closeSavedForm = useCloseSavedForm(form.formState.isDirty);
    const saveNote = useSaveNote(ticket, action, replacedItemId);

    const submitNote = form.handleSubmit(async values => {
        await saveNote(values.text.trim() || null, values.photoIds);
        closeSavedForm(savedMessage);
    });

    const isBusy = photos.isAdding || form.formState.isSubmitSuccessful;
    return (
        <Screen
            title={title}
            subtitle={formatTicketName(ticket)}
            footer={
                <ScreenFooter
                    primary={{ ...submitButton, isBusy, onPress: submitNote }}
                />
            }
        >
            <ScreenScroll>
                <Card>
                    <ListRow
                        {...getCategoryIcon(ticket.category)}
                        title={ticket.description}
                        titleLineCount={2}
                    />
                    <Divider />
                    <ControlledField
                        component={TextField}
                        control={form.control}
                        name="text"
                        validate={createTextValidator({
                            requiredMessage,
                            maxLength: MAX_NOTE_LENGTH,
                        })}
                        multiline
                        autoFocus
                        {...field}
                    />
                    {action !== "archive" && photos.field}
                </Card>
            </ScreenScroll>
        </Screen>
    );
};

/** Takes the note and photos of the route's `action`, a key of `NOTE_FORMS`. */
const TicketNoteScreen = ({ route }) => {
    const { ticketId, ...formProps } = route.params;
    return (
        <TicketLoader ticketId={ticketId}>
            {ticket => <NoteForm ticket={ticket} {...formProps} />}
        </TicketLoader>
    );
};

export default TicketNoteScreen;
