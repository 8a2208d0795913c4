import { useState } from "react";
import Chip from "../../../Components/Chip";
import FilterBar from "../../../Components/FilterBar";
import FilterChip from "../../../Components/FilterChip";
import { AUDIT_STATUS_BADGES } from "../../../Domain/audits/display";
import { formatPeriod } from "../../../Domain/insights/filters";
import { useUsers } from "../../../Queries/users";
import { useStoreOptions } from "../../common/useStoreOptions";
import FilterSheet from "../filters/FilterSheet";
import { useScopeFilters } from "../filters/useScopeFilters";

const STATUS_OPTIONS = ["submitted", "in_review", "approved", "rejected"].map(
    value => ({
        value,
        label: AUDIT_STATUS_BADGES[value].label,
    }),
);

/** An audit filter in `initialFilters` has no chip, because the screen's title states it. */
const AuditFilterBar = ({
    filters,
    initialFilters,
    scopeSelector,
    onChange,
}) => {
    const [isPeriodOpen, setIsPeriodOpen] = useState(false);
    const { data: users = [] } = useUsers();
    const storeOptions = useStoreOptions({ includesInactive: true });
    const scopeFilters = useScopeFilters();
    const auditFilters = [
        {
            name: "status",
            label: "Status",
            allLabel: "Any status",
            options: STATUS_OPTIONS,
        },
        {
            name: "storeId",
            label: "Store",
            allLabel: "All stores",
            options: storeOptions,
        },
        {
            name: "auditorId",
            label: "Auditor",
            allLabel: "All auditors",
            options: users.map(user => ({ value: user.id, label: user.name })),
        },
    ].filter(({ name }) => !initialFilters[name]);
    const updateFilters = changes => onChange({ ...filters, ...changes });

    return (
        <FilterBar>
            {scopeSelector}
            <Chip
                label={formatPeriod(filters)}
                aria-label={`Period: ${formatPeriod(filters)}`}
                trailingIcon="chevron-down"
                isSelected={Boolean(filters.period ?? filters.dateFrom)}
                onPress={() => setIsPeriodOpen(true)}
            />
            {[...auditFilters, ...scopeFilters].map(
                ({ name, ...chipProps }) => (
                    <FilterChip
                        key={name}
                        {...chipProps}
                        value={filters[name] ?? null}
                        onChange={value => updateFilters({ [name]: value })}
                    />
                ),
            )}
            {!initialFilters.hasMajorFails && (
                <Chip
                    role="checkbox"
                    label="Major fails"
                    aria-checked={Boolean(filters.hasMajorFails)}
                    isSelected={Boolean(filters.hasMajorFails)}
                    onPress={() =>
                        updateFilters({ hasMajorFails: !filters.hasMajorFails })
                    }
                />
            )}
            {isPeriodOpen && (
                <FilterSheet
                    title="Period"
                    filters={filters}
                    onApply={onChange}
                    onReset={() =>
                        updateFilters({
                            period: null,
                            dateFrom: null,
                            dateTo: null,
                        })
                    }
                    onClose={() => setIsPeriodOpen(false)}
                />
            )}
        </FilterBar>
    );
};

export default AuditFilterBar;
