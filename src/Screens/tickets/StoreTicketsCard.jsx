import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Text } from "react-native";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import RowGroup from "../../Components/RowGroup";
import Skeleton from "../../Components/states/Skeleton";
import { textStyles } from "../../Config/theme";
import { getErrorMessage } from "../../Domain/errorMessages";
import { formatNumber } from "../../Domain/text";
import { useStoreHistory } from "../../Queries/storeHistory";
import TicketRow from "./TicketRow";

const COLLAPSED_ROW_COUNT = 3;

// Until the server has answered, an empty list does not mean that the store has no tickets.
const NoTicketsMessage = ({ fetchedAt, error }) =>
    fetchedAt || error ? (
        <Text style={textStyles.secondary}>
            {fetchedAt ? "No tickets" : getErrorMessage(error)}
        </Text>
    ) : (
        <Skeleton rowCount={1} isInsideCard />
    );

const StoreTicketsCard = ({ storeId }) => {
    const navigation = useNavigation();
    const [isExpanded, setIsExpanded] = useState(false);
    const { data: history, fetchedAt, error } = useStoreHistory(storeId);
    const tickets = history?.tickets ?? [];
    const visibleTickets = isExpanded
        ? tickets
        : tickets.slice(0, COLLAPSED_ROW_COUNT);
    const action = visibleTickets.length < tickets.length && {
        label: `Show all ${formatNumber(tickets.length)}`,
        onPress: () => setIsExpanded(true),
    };
    return (
        <Card title="Open tickets" action={action}>
            {tickets.length === 0 && (
                <NoTicketsMessage fetchedAt={fetchedAt} error={error} />
            )}
            <RowGroup>
                {visibleTickets.map(ticket => (
                    <TicketRow
                        key={ticket.id}
                        ticket={ticket}
                        showsStore={false}
                    />
                ))}
            </RowGroup>
            <Button
                variant="secondary"
                icon="plus"
                label="Raise ticket"
                onPress={() => navigation.navigate("TicketForm", { storeId })}
            />
        </Card>
    );
};

export default StoreTicketsCard;
