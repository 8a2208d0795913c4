import { useState } from "react";
import Chip from "../../../Components/Chip";
import FilterBar from "../../../Components/FilterBar";
import FilterChip from "../../../Components/FilterChip";
import BottomSheet from "../../../Components/overlays/BottomSheet";
import ScreenFooter from "../../../Components/ScreenFooter";
import { formatShortDate } from "../../../Domain/dates";
import { formatDateRange } from "../../../Domain/insights/filters";
import { useVisitOwners } from "../../../Queries/plans";
import { usePublishedTemplates } from "../../../Queries/templates";
import DateField from "../../common/DateField";
import { listTemplateFamilyOptions } from "../../common/filterOptions";
import { useStoreOptions } from "../../common/useStoreOptions";
import { createNameOptions } from "./planDisplay";

const STATUS_OPTIONS = [
    { value: "planned", label: "Planned" },
    { value: "missed", label: "Missed" },
];

const formatDateFilter = (fromDate, toDate) => {
    if (!toDate) {
        return fromDate && `From ${formatShortDate(fromDate)}`;
    }
    if (!fromDate) {
        return `Until ${formatShortDate(toDate)}`;
    }
    return formatDateRange({ dateFrom: fromDate, dateTo: toDate });
};

const DateRangeChip = ({ fromDate, toDate, onChange }) => {
    const [isOpen, setIsOpen] = useState(false);
    const rangeText = formatDateFilter(fromDate, toDate);
    const closeSheet = () => setIsOpen(false);
    const clearRange = () => {
        onChange({ fromDate: undefined, toDate: undefined });
        closeSheet();
    };
    return (
        <>
            <Chip
                label={rangeText ?? "Dates"}
                aria-label={`Dates: ${rangeText ?? "All dates"}`}
                trailingIcon="chevron-down"
                isSelected={Boolean(rangeText)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <BottomSheet
                    title="Dates"
                    onClose={closeSheet}
                    footer={
                        <ScreenFooter
                            secondary={{
                                label: "All dates",
                                onPress: clearRange,
                            }}
                            primary={{
                                label: "Show visits",
                                onPress: closeSheet,
                            }}
                        />
                    }
                >
                    <DateField
                        label="First day"
                        value={fromDate}
                        maximumDate={toDate}
                        onChange={date => onChange({ fromDate: date })}
                    />
                    <DateField
                        label="Last day"
                        value={toDate}
                        minimumDate={fromDate}
                        onChange={date => onChange({ toDate: date })}
                    />
                </BottomSheet>
            )}
        </>
    );
};

/** Edits the `filters` of `findSelectableVisits`. The chips named in `leadingNames` come first. */
const VisitFilterBar = ({ filters, leadingNames, onChange }) => {
    const { data: owners } = useVisitOwners();
    const { data: templates = [] } = usePublishedTemplates();
    const storeOptions = useStoreOptions({ includesInactive: true });
    const updateFilters = changes => onChange({ ...filters, ...changes });
    const chips = [
        {
            name: "assigneeId",
            label: "Auditor",
            allLabel: "All auditors",
            options: createNameOptions(owners),
        },
        {
            name: "status",
            label: "Status",
            allLabel: "Planned and missed",
            options: STATUS_OPTIONS,
        },
        {
            name: "storeId",
            label: "Store",
            allLabel: "All stores",
            options: storeOptions,
        },
        {
            name: "templateFamilyId",
            label: "Questionnaire",
            allLabel: "All questionnaires",
            options: listTemplateFamilyOptions(templates),
        },
    ];
    const renderChip = ({ name, ...chipProps }) => (
        <FilterChip
            key={name}
            {...chipProps}
            value={filters[name] ?? null}
            onChange={value => updateFilters({ [name]: value })}
        />
    );
    const isLeading = ({ name }) =>
        name === "assigneeId" || leadingNames.includes(name);
    return (
        <FilterBar>
            {chips.filter(isLeading).map(renderChip)}
            <DateRangeChip
                fromDate={filters.fromDate}
                toDate={filters.toDate}
                onChange={updateFilters}
            />
            {chips.filter(chip => !isLeading(chip)).map(renderChip)}
        </FilterBar>
    );
};

export default VisitFilterBar;
