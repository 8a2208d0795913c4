import { useFieldArray } from "react-hook-form";
import { Text } from "react-native";
import Button from "../../../Components/Button";
import Card from "../../../Components/Card";
import ControlledField from "../../../Components/forms/ControlledField";
import TextField from "../../../Components/forms/TextField";
import IconButton from "../../../Components/IconButton";
import { MAX_TICKET_CATEGORY_COUNT } from "../../../Config/limits";
import { palette, textStyles } from "../../../Config/theme";
import { validateTicketCategory } from "../../../Domain/organisation/validation";

const validateName = (name, { ticketCategories }) =>
    validateTicketCategory(
        name,
        ticketCategories.map(category => category.name),
    );

const TicketCategoriesCard = ({ control }) => {
    const { fields, append, remove } = useFieldArray({
        control,
        name: "ticketCategories",
    });
    const isFull = fields.length >= MAX_TICKET_CATEGORY_COUNT;
    return (
        <Card title="Ticket categories">
            <Text style={textStyles.caption}>
                {`Keep between 1 and ${MAX_TICKET_CATEGORY_COUNT}. Existing tickets keep their category.`}
            </Text>
            {fields.map((field, index) => (
                <ControlledField
                    key={field.id}
                    component={TextField}
                    control={control}
                    name={`ticketCategories.${index}.name`}
                    aria-label={`Category ${index + 1}`}
                    placeholder="Category name"
                    enterKeyHint="done"
                    validate={validateName}
                    trailing={
                        <IconButton
                            icon="trash-can-outline"
                            label={`Remove category ${index + 1}`}
                            color={palette.secondaryText}
                            disabled={fields.length === 1}
                            onPress={() => remove(index)}
                        />
                    }
                />
            ))}
            <Button
                variant="secondary"
                icon="plus"
                label="Add category"
                disabled={isFull}
                onPress={() => append({ name: "" })}
            />
        </Card>
    );
};

export default TicketCategoriesCard;
