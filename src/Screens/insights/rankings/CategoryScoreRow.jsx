import { formatScore } from "../../../Domain/scoreDisplay";
import { formatCount, joinDetails } from "../../../Domain/text";
import { useDrillDown } from "../useDrillDown";
import BarRow from "./BarRow";

const CategoryScoreRow = ({ item: category, scope }) => {
    const { linkToAudits } = useDrillDown(scope);

    return (
        <BarRow
            title={category.name}
            subtitle={joinDetails(
                category.templateName,
                formatCount(category.auditCount, "audit"),
            )}
            pct={category.averagePct}
            pctLabel={formatScore(category.averagePct)}
            onPress={linkToAudits(
                category.name,
                { categoryId: category.id },
                "Audits that scored this category",
            )}
        />
    );
};

export default CategoryScoreRow;
