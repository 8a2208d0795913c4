import { Text } from "react-native";
import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import RowGroup from "../../Components/RowGroup";
import { textStyles } from "../../Config/theme";
import { formatResolutionTime } from "../../Domain/insights/figures";
import { formatCount } from "../../Domain/text";
import { useDrillDown } from "./useDrillDown";

const PRIORITY_TITLES = {
    high: "High priority",
    medium: "Medium priority",
    low: "Low priority",
};

const ResolutionTimeCard = ({ resolutionTimes, scope }) => {
    const { linkToTickets } = useDrillDown(scope);

    return (
        <Card title="Median time to resolve">
            {resolutionTimes.length === 0 && (
                <Text style={textStyles.secondary}>
                    No tickets were resolved in this period.
                </Text>
            )}
            <RowGroup>
                {resolutionTimes.map(
                    ({ priority, ticketCount, medianSeconds }) => (
                        <ListRow
                            key={priority ?? "all"}
                            title={
                                PRIORITY_TITLES[priority] ?? "All priorities"
                            }
                            subtitle={`${formatCount(ticketCount, "ticket")} resolved`}
                            trailing={
                                <Text style={textStyles.button}>
                                    {formatResolutionTime(medianSeconds)}
                                </Text>
                            }
                            onPress={linkToTickets("Resolved tickets", {
                                priority,
                                resolvedFrom: scope.dateFrom,
                                resolvedTo: scope.dateTo,
                            })}
                        />
                    ),
                )}
            </RowGroup>
        </Card>
    );
};

export default ResolutionTimeCard;
