import { useNavigation } from "@react-navigation/native";
import { Text } from "react-native";
import Card from "../../../Components/Card";
import RowGroup from "../../../Components/RowGroup";
import { textStyles } from "../../../Config/theme";
import { formatNumber } from "../../../Domain/text";
import { RANKINGS } from "./rankings";

/** The first `page` of the ranking `name`. */
const RankingCard = ({ name, page, scope }) => {
    const navigation = useNavigation();
    const { title, emptyMessage, ItemRow } = RANKINGS[name];
    const label = `See all ${formatNumber(page.totalCount)}`;
    const action = {
        label,
        "aria-label": `${label}: ${title}`,
        onPress: () => navigation.navigate("InsightRanking", { name, scope }),
    };

    return (
        <Card title={title} action={page.nextCursor !== null && action}>
            {page.items.length === 0 && (
                <Text style={textStyles.secondary}>{emptyMessage}</Text>
            )}
            <RowGroup>
                {page.items.map(item => (
                    <ItemRow key={item.id} item={item} scope={scope} />
                ))}
            </RowGroup>
        </Card>
    );
};

export default RankingCard;
