import Card from "../../../Components/Card";
import Icon from "../../../Components/Icon";
import ListRow from "../../../Components/ListRow";
import { palette } from "../../../Config/theme";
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
                    <Icon
                        name={
                            isSelected
                                ? "checkbox-marked"
                                : "checkbox-blank-outline"
                        }
                        size={24}
                        color={
                            isSelected
                                ? palette.primary
                                : palette.placeholderText
                        }
                    />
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
