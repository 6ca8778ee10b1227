import { FilterSheet } from '../../components/common/index.js';
import { DateSelect, RecordSelect, Select, SwitchRow } from '../../components/form/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { queryLoggedEntities } from '../../services/audit-log.service.js';

export function LogFilterSheet({ filters, canSeeWholeLog, onClose }) {
    const entities =
        useServerData(queryLoggedEntities(), { enabled: canSeeWholeLog }).data?.items ?? [];
    const { bindFilter, values } = filters;
    return (
        <FilterSheet submitLabel="Show entries" filters={filters} onClose={onClose}>
            <RecordSelect
                kind="user"
                filters={{ status: null }}
                label="Done by"
                placeholder="Anyone"
                isOptional
                {...bindFilter('actorId')}
            />
            <RecordSelect
                kind="employee"
                filters={{ status: null }}
                label="Whose record"
                placeholder="Anyone’s"
                isOptional
                {...bindFilter('employeeId')}
            />
            {canSeeWholeLog ? (
                <Select
                    label="Kind of record"
                    placeholder="Any kind"
                    isOptional
                    options={entities}
                    {...bindFilter('entity')}
                />
            ) : null}
            <DateSelect
                label="From"
                placeholder="The beginning"
                isOptional
                maxDate={values.to ?? undefined}
                {...bindFilter('from')}
            />
            <DateSelect
                label="To"
                placeholder="Today"
                isOptional
                minDate={values.from ?? undefined}
                {...bindFilter('to')}
            />
            <SwitchRow label="Include attendance punches" {...bindFilter('includePunches')} />
        </FilterSheet>
    );
}
