import { useNavigation } from "@react-navigation/native";
import { Text } from "react-native";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import CardActions from "../../Components/CardActions";
import Notice from "../../Components/Notice";
import { useConfirm } from "../../Components/overlays/ConfirmProvider";
import { textStyles } from "../../Config/theme";
import { getErrorMessage } from "../../Domain/errorMessages";
import { isConflicted } from "../../Domain/outboxOrder";
import { ACTION_BUTTONS } from "../../Domain/tickets/display";
import { getItemAction } from "../../Domain/tickets/outboxEntities";
import { canPerformAction } from "../../Domain/tickets/rules";
import { describeConflict } from "../../Domain/tickets/timeline";
import { useCurrentUser } from "../../Queries/session";
import { useDiscardItem } from "../../Queries/sync";
import PhotoStrip from "../common/photos/PhotoStrip";
import { hasInput } from "./refusedItems";
import {
    getFormRoute,
    getItemText,
    getNoteRoute,
    getTicketCorrectionRoute,
} from "./ticketCorrectionRoutes";

const CONFLICT_CODES = ["edit_conflict", "invalid_transition"];

const describeRefusedActions = items => {
    const labels = items.map(
        item => `“${ACTION_BUTTONS[getItemAction(item)].label}”`,
    );
    return labels.length === 1
        ? `${labels[0]} wasn't applied`
        : `${labels.slice(0, -1).join(", ")} and ${labels.at(-1)} weren't applied`;
};

const getRetryRoute = (item, ticket, user) => {
    const action = getItemAction(item);
    if (!canPerformAction(user, ticket, action)) {
        return undefined;
    }
    return action === "edit"
        ? getFormRoute(item)
        : hasInput(item) && getNoteRoute(item, action);
};

/** Returns the `{ label, route }` of each way to keep the input of `item`. */
const listCorrections = (item, ticket, user) =>
    [
        isConflicted(item)
            ? { label: "Try again", route: getRetryRoute(item, ticket, user) }
            : { label: "Correct", route: getTicketCorrectionRoute(item) },
        {
            label: "Post as comment",
            route:
                item.op === "update" &&
                hasInput(item) &&
                getNoteRoute(item, "comment"),
        },
    ].filter(correction => correction.route);

/** Explains why the server refused `item` and `mergedItems`, and shows what the user had entered. */
const RefusedChangeCard = ({ item, mergedItems, ticket, getUserName }) => {
    const navigation = useNavigation();
    const user = useCurrentUser();
    const requestConfirmation = useConfirm();
    const discardItem = useDiscardItem();
    const isNewTicket = item.entity === "ticket" && item.op === "create";
    const text = getItemText(item);

    const confirmDiscard = () =>
        requestConfirmation({
            title: "Discard what you entered?",
            message: "It will be deleted from this phone.",
            confirmLabel: "Yes, discard",
            isDestructive: true,
        });

    const discardItems = items =>
        Promise.all(items.map(({ id }) => discardItem(id)));

    const openCorrection = async route => {
        await discardItems(mergedItems);
        navigation.navigate(route.name, route.params);
    };

    const discardChange = async () => {
        if ((isNewTicket || hasInput(item)) && !(await confirmDiscard())) {
            return;
        }
        await discardItems([...mergedItems, item]);
        if (isNewTicket) {
            navigation.goBack();
        }
    };

    return (
        <Card hasError>
            <Notice
                tone="error"
                title={
                    isNewTicket
                        ? "This ticket wasn't sent"
                        : describeRefusedActions([...mergedItems, item])
                }
                message={
                    CONFLICT_CODES.includes(item.lastError.code)
                        ? describeConflict(ticket, item, getUserName)
                        : getErrorMessage(item.lastError)
                }
            />
            {Boolean(text) && (
                <Text selectable style={textStyles.body}>
                    {text}
                </Text>
            )}
            {item.photoIds.length > 0 && !isNewTicket && (
                <PhotoStrip photoIds={item.photoIds} />
            )}
            <CardActions>
                {listCorrections(item, ticket, user).map(({ label, route }) => (
                    <Button
                        key={label}
                        variant="text"
                        label={label}
                        onPress={() => openCorrection(route)}
                    />
                ))}
                <Button
                    variant="dangerText"
                    label="Discard"
                    onPress={discardChange}
                />
            </CardActions>
        </Card>
    );
};

export default RefusedChangeCard;
