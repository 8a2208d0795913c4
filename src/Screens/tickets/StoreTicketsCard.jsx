import { useNavigation } from "@react-navigation/native";
import { Text } from "react-native";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import RowGroup from "../../Components/RowGroup";
import Skeleton from "../../Components/states/Skeleton";
import { useCollapsedRows } from "../../Components/useCollapsedRows";
import { textStyles } from "../../Config/theme";
import { getErrorMessage } from "../../Domain/errorMessages";
import { useStoreHistory } from "../../Queries/storeHistory";
import TicketRow from "./TicketRow";

const COLLAPSED_ROW_COUNT = 3;

// Until the server has responded, an empty list does not mean that the store has no tickets.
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
    const { data: history, fetchedAt, error } = useStoreHistory(storeId);
    const tickets = history?.tickets ?? [];
    const { visibleItems, action } = useCollapsedRows(
        tickets,
        COLLAPSED_ROW_COUNT,
    );
    return (
        <Card title="Open tickets" action={action}>
            {tickets.length === 0 && (
                <NoTicketsMessage fetchedAt={fetchedAt} error={error} />
            )}
            <RowGroup>
                {visibleItems.map(ticket => (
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
