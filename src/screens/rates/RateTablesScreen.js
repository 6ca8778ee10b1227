import { getFinancialYear } from '@mohar/core/dates.js';
import { formatRupees } from '@mohar/core/format.js';
import { COMPONENT_LABELS, RATE_KIND_LABELS } from '@mohar/core/payroll/labels.js';
import { STATE_NAMES } from '@mohar/core/states.js';
import { useState } from 'react';
import { LinkRow, QueryView, Screen, ScrollBody } from '../../components/common/index.js';
import { Heading, RowCard, SearchBar, StatusMessage } from '../../components/ui/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { queryRateTables } from '../../services/rates.service.js';
import { findCurrentTable, hasExpired } from './rate-tables.js';

const NATIONAL_TILES = {
    pf: { icon: 'piggy-bank', tone: 'brand' },
    esi: { icon: 'clinic-medical', tone: 'teal' },
    tax: { icon: 'percent', tone: 'payroll' },
    exit: { icon: 'door-open', tone: 'people' },
    wages: { icon: 'balance-scale', tone: 'cyan' },
};

export const RATE_UPDATES_LINK = {
    icon: 'gavel',
    tone: 'waiting',
    title: 'Rate updates',
    subtitle: 'Changes in the law, and what you decided',
    screen: 'RateUpdates',
};

function describeProfessionalTax({ basis, slabs, collectionMonths }) {
    if (basis === 'none') {
        return 'Not levied';
    }
    const period =
        { 1: 'a year', 2: 'a half-year', 4: 'a quarter' }[collectionMonths?.length] ?? 'a month';
    return `Up to ${formatRupees(Math.max(...slabs.map((slab) => slab.amount)))} ${period}`;
}

const TABLE_DESCRIBERS = {
    pf: ({ employeePct, ceiling }) => `${employeePct}% of wages up to ${formatRupees(ceiling)}`,
    esi: ({ employeePct, employerPct, wageLimit }) =>
        `${employeePct}% and ${employerPct}%, up to ${formatRupees(wageLimit)}`,
    tax: ({ effectiveFrom }) => `Both regimes for ${getFinancialYear(effectiveFrom)}`,
    exit: ({ gratuityDaysPerYear }) => `${gratuityDaysPerYear} days’ wages for each year`,
    wages: ({ components }) =>
        components.map((component) => COMPONENT_LABELS[component]).join(', '),
    pt: describeProfessionalTax,
};

function RateTableGroups({ tables }) {
    const today = useToday();
    const [searchText, setSearchText] = useState('');
    const states = Object.entries(STATE_NAMES).filter(([, name]) =>
        name.toLowerCase().includes(searchText.toLowerCase()),
    );

    function createLink(kind, state, row) {
        const table = findCurrentTable(
            tables.filter((candidate) => candidate.kind === kind && candidate.state === state),
            today,
        );
        const link = { ...row, screen: 'RateTable', params: { kind, state } };
        if (!table || hasExpired(table, today)) {
            const subtitle = table ? `No table for ${getFinancialYear(today)} yet` : 'No table yet';
            return { ...link, subtitle, subtitleColor: 'waiting' };
        }
        return { ...link, subtitle: TABLE_DESCRIBERS[kind]({ ...table, ...table.parameters }) };
    }

    return (
        <ScrollBody>
            <RowCard>
                {Object.entries(NATIONAL_TILES)
                    .filter(([kind]) => tables.some((table) => table.kind === kind))
                    .map(([kind, tile]) => (
                        <LinkRow
                            key={kind}
                            link={createLink(kind, null, {
                                ...tile,
                                title: RATE_KIND_LABELS[kind],
                            })}
                        />
                    ))}
                <LinkRow link={RATE_UPDATES_LINK} />
            </RowCard>
            <Heading title={RATE_KIND_LABELS.pt} icon="landmark" tone="leave" />
            <SearchBar placeholder="Search states" onSearch={setSearchText} />
            {states.length > 0 ? (
                <RowCard>
                    {states.map(([state, title]) => (
                        <LinkRow key={state} link={createLink('pt', state, { title })} />
                    ))}
                </RowCard>
            ) : (
                <StatusMessage icon="search" title="No matches" message="Try another spelling." />
            )}
        </ScrollBody>
    );
}

export function RateTablesScreen() {
    const query = useServerData(queryRateTables());
    return (
        <Screen title="Rate tables">
            <QueryView query={query}>{({ items }) => <RateTableGroups tables={items} />}</QueryView>
        </Screen>
    );
}
