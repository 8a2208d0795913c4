import { isUnresolved } from "../../Domain/tickets/rules";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import Touchable from "../../Components/Touchable";
import { space } from "../../Config/theme";
import { joinDetails } from "../../Domain/text";
import { getCategoryIcon } from "../../Domain/tickets/display";
import { useStoreRecord } from "../../Queries/stores";
import TicketBadges from "./TicketBadges";

/** Opens a ticket. It is a row inside a card, or a card of its own with `isCard`. */
const TicketRow = ({ ticket, isCard = false, showsStore = true }) => {
    const navigation = useNavigation();
    const { data: store } = useStoreRecord(ticket.storeId);
    const Container = isCard ? Card : Touchable;
    return (
        <Container
            onPress={() =>
                navigation.navigate("TicketDetail", { ticketId: ticket.id })
            }
            style={styles.container}
        >
            <ListRow
                {...getCategoryIcon(ticket.category)}
                title={ticket.description}
                titleLineCount={2}
                subtitle={joinDetails(
                    ticket.number && `#${ticket.number}`,
                    showsStore && store?.name,
                    ticket.category,
                    isUnresolved(ticket) && !ticket.assigneeId && "Unassigned",
                )}
            />
            <TicketBadges ticket={ticket} />
        </Container>
    );
};

const styles = StyleSheet.create({
    container: { gap: space.md },
});

export default TicketRow;
