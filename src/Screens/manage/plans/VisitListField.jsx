import { useState } from "react";
import { Text } from "react-native";
import Button from "../../../Components/Button";
import Card from "../../../Components/Card";
import SelectField from "../../../Components/forms/SelectField";
import { useSnackbar } from "../../../Components/overlays/SnackbarProvider";
import RowGroup from "../../../Components/RowGroup";
import { MAX_PLAN_VISIT_COUNT } from "../../../Config/limits";
import { textStyles } from "../../../Config/theme";
import { moveItem } from "../../../Domain/arrays";
import {
    findEqualVisit,
    getVisitKey,
    mergeVisits,
} from "../../../Domain/plans/planFormValues";
import { formatCount } from "../../../Domain/text";
import { usePublishedTemplates } from "../../../Queries/templates";
import EditableVisitRow from "./EditableVisitRow";
import { createNameOptions } from "./planDisplay";
import StorePickerSheet from "./StorePickerSheet";

/** A field whose value is a plan's `{ storeId, templateId }` in order. `startedVisits` can only move. */
const VisitListField = ({
    value: visits,
    view,
    startedVisits = [],
    onChange,
}) => {
    const showSnackbar = useSnackbar();
    const { data: publishedTemplates = [] } = usePublishedTemplates();
    const [selectedTemplateId, setSelectedTemplateId] = useState();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const templates = publishedTemplates.filter(
        template => !template.archivedAt,
    );
    const templateOptions = createNameOptions(templates);

    const findLatestTemplateId = visit =>
        templates.find(
            ({ familyId }) =>
                familyId ===
                view.getRecord("templates", visit.templateId)?.familyId,
        )?.id;
    const usedTemplateIds = [...new Set(visits.map(findLatestTemplateId))];
    const newVisitTemplateId =
        usedTemplateIds[0] ?? selectedTemplateId ?? templates[0]?.id;

    const setTemplate = (changedVisits, templateId) => {
        const newVisits = visits.map(visit =>
            changedVisits.includes(visit) &&
            findLatestTemplateId(visit) !== templateId
                ? { ...visit, templateId }
                : visit,
        );
        if (
            new Set(newVisits.map(visit => getVisitKey(view, visit))).size <
            newVisits.length
        ) {
            showSnackbar(
                "A store can't have the same questionnaire twice in a plan.",
                { isError: true },
            );
        } else {
            onChange(newVisits);
        }
    };

    const setTemplateForAll = templateId => {
        setSelectedTemplateId(templateId);
        setTemplate(
            visits.filter(visit => !findEqualVisit(view, startedVisits, visit)),
            templateId,
        );
    };

    const addStores = storeIds =>
        onChange(
            mergeVisits(
                view,
                visits,
                storeIds.map(storeId => ({
                    storeId,
                    templateId: newVisitTemplateId,
                })),
            ),
        );

    return (
        <Card
            title={
                visits.length > 0
                    ? formatCount(visits.length, "visit")
                    : "Visits"
            }
        >
            <SelectField
                label="Questionnaire for all"
                placeholder={
                    usedTemplateIds.length > 1 ? "Differs by visit" : undefined
                }
                options={templateOptions}
                value={usedTemplateIds.length > 1 ? null : newVisitTemplateId}
                onChange={setTemplateForAll}
            />
            {visits.length === 0 && (
                <Text style={textStyles.secondary}>
                    Add the stores in the order that they should be visited.
                </Text>
            )}
            <RowGroup>
                {visits.map((visit, index) => (
                    <EditableVisitRow
                        key={getVisitKey(view, visit)}
                        index={index}
                        visitCount={visits.length}
                        store={view.getRecord("stores", visit.storeId)}
                        template={view.getRecord("templates", visit.templateId)}
                        startedStatus={
                            findEqualVisit(view, startedVisits, visit)?.status
                        }
                        templateSelectProps={{
                            options: templateOptions,
                            value: findLatestTemplateId(visit),
                            onSelect: templateId =>
                                setTemplate([visit], templateId),
                        }}
                        onMove={newIndex =>
                            onChange(moveItem(visits, index, newIndex))
                        }
                        onRemove={() =>
                            onChange(visits.filter(other => other !== visit))
                        }
                    />
                ))}
            </RowGroup>
            <Button
                variant="secondary"
                icon="plus"
                label="Add stores"
                disabled={!newVisitTemplateId}
                onPress={() => setIsPickerOpen(true)}
            />
            {isPickerOpen && (
                <StorePickerSheet
                    addedStoreIds={visits
                        .filter(
                            visit =>
                                findLatestTemplateId(visit) ===
                                newVisitTemplateId,
                        )
                        .map(visit => visit.storeId)}
                    maxCount={MAX_PLAN_VISIT_COUNT - visits.length}
                    onAdd={addStores}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </Card>
    );
};

export default VisitListField;
