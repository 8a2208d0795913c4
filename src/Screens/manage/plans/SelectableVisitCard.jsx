import Card from "../../../Components/Card";
import OptionIndicator from "../../../Components/forms/OptionIndicator";
import ListRow from "../../../Components/ListRow";
import { joinDetails } from "../../../Domain/text";
import { getVisitStatus } from "../../../Domain/visits/visitStatus";
import VisitStatusBadge from "../../visits/VisitStatusBadge";
import { formatPlanDate, getRecordName } from "./planDisplay";

const SelectableVisitCard = ({ visit, view, now, isSelected, onPress }) => {
    const getName = (collection, id) =>
        getRecordName(view.getRecord(collection, id));
    const schedule = joinDetails(
        formatPlanDate(visit.date),
        getName("users", visit.assigneeId),
    );
    const status = getVisitStatus(visit, now);
    return (
        <Card role="checkbox" aria-checked={isSelected} onPress={onPress}>
            <ListRow
                leading={
                    <OptionIndicator role="checkbox" isChecked={isSelected} />
                }
                title={getName("stores", visit.storeId)}
                subtitle={`${schedule}\n${getName("templates", visit.templateId)}`}
                trailing={
                    status !== "planned" && <VisitStatusBadge status={status} />
                }
            />
        </Card>
    );
};

export default SelectableVisitCard;
