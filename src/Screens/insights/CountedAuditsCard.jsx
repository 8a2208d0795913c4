import { Text } from "react-native";
import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import RowGroup from "../../Components/RowGroup";
import { textStyles } from "../../Config/theme";
import { formatDateRange } from "../../Domain/insights/filters";
import { formatNumber } from "../../Domain/text";
import { useDrillDown } from "./useDrillDown";

const EXCLUDED_SUBTITLE = "Left out of scores";
const INCLUSION_ROWS = [
    {
        inclusion: "counted",
        countKey: "countedCount",
        title: "Counted audits",
        subtitle: "Approved or awaiting review",
    },
    {
        inclusion: "rejected",
        countKey: "rejectedCount",
        title: "Rejected by QC",
        subtitle: "Left out until they are resubmitted",
    },
    {
        inclusion: "archived",
        countKey: "archivedCount",
        title: "Archived",
        subtitle: EXCLUDED_SUBTITLE,
    },
    {
        inclusion: "not_applicable",
        countKey: "notApplicableCount",
        title: "Every answer N/A",
        subtitle: EXCLUDED_SUBTITLE,
    },
];

const CountedAuditsCard = ({ scores, scope }) => {
    const { linkToAudits } = useDrillDown(scope);

    return (
        <Card title="What's counted">
            <RowGroup>
                {INCLUSION_ROWS.map(
                    ({ inclusion, countKey, title, subtitle }) => (
                        <ListRow
                            key={inclusion}
                            title={title}
                            subtitle={subtitle}
                            trailing={
                                <Text style={textStyles.button}>
                                    {formatNumber(scores[countKey])}
                                </Text>
                            }
                            onPress={
                                scores[countKey] > 0
                                    ? linkToAudits(
                                          title,
                                          { inclusion },
                                          subtitle,
                                      )
                                    : undefined
                            }
                        />
                    ),
                )}
                <Text style={textStyles.caption}>
                    {`The period is ${formatDateRange(scope)}, in your organisation's time zone. Overdue tickets and the backlog are as of now. Ticket figures cover every questionnaire.`}
                </Text>
            </RowGroup>
        </Card>
    );
};

export default CountedAuditsCard;
