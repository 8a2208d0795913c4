import { useState } from "react";
import { useForm } from "react-hook-form";
import { v4 as createUuid } from "uuid";
import Card from "../../Components/Card";
import ControlledField from "../../Components/forms/ControlledField";
import SelectField from "../../Components/forms/SelectField";
import Notice from "../../Components/Notice";
import Screen from "../../Components/Screen";
import ScreenFooter from "../../Components/ScreenFooter";
import ScreenScroll from "../../Components/ScreenScroll";
import { validateStoreId } from "../../Domain/tickets/validation";
import { useRaiseTicket } from "../../Queries/tickets";
import { useCloseSavedForm } from "../common/useCloseSavedForm";
import { useStoreOptions } from "../common/useStoreOptions";
import TicketFields from "./TicketFields";
import { useTicketPhotosField } from "./useTicketPhotosField";

const EMPTY_VALUES = {
    storeId: null,
    category: null,
    priority: "medium",
    description: "",
    photoIds: [],
};

/** Raises a ticket. Route params other than `ticketId` and `replacedItemId` prefill its payload. */
const TicketFormScreen = ({ route }) => {
    const {
        ticketId: routeTicketId,
        replacedItemId,
        ...initialValues
    } = route.params ?? {};
    const [ticketId] = useState(() => routeTicketId ?? createUuid());
    const isFromFinding = Boolean(initialValues.auditId);
    const form = useForm({
        defaultValues: { ...EMPTY_VALUES, ...initialValues },
    });
    const photos = useTicketPhotosField(form, ticketId);
    const storeOptions = useStoreOptions({
        includesInactive: Boolean(initialValues.storeId),
    });
    const closeSavedForm = useCloseSavedForm(form.formState.isDirty);
    const raiseTicket = useRaiseTicket();

    const submitTicket = form.handleSubmit(async values => {
        const payload = { ...values, description: values.description.trim() };
        await raiseTicket(ticketId, payload, replacedItemId);
        const opensDetail = !isFromFinding && !replacedItemId;
        closeSavedForm(
            "Ticket raised",
            opensDetail && { name: "TicketDetail", params: { ticketId } },
        );
    });

    return (
        <Screen
            title="New ticket"
            footer={
                <ScreenFooter
                    primary={{
                        label: "Raise ticket",
                        isBusy:
                            photos.isAdding ||
                            form.formState.isSubmitSuccessful,
                        onPress: submitTicket,
                    }}
                />
            }
        >
            <ScreenScroll>
                {isFromFinding && (
                    <Notice
                        icon="clipboard-alert-outline"
                        title="Audit finding"
                        message={initialValues.questionText}
                    />
                )}
                <Card>
                    <ControlledField
                        component={SelectField}
                        control={form.control}
                        name="storeId"
                        label="Store"
                        options={storeOptions}
                        validate={validateStoreId}
                        disabled={isFromFinding}
                    />
                    <TicketFields control={form.control} />
                    {photos.field}
                </Card>
            </ScreenScroll>
        </Screen>
    );
};

export default TicketFormScreen;
