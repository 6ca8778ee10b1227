import { sumBy } from '@mohar/core/collections.js';
import { toMonth } from '@mohar/core/dates.js';
import { describeTenure } from '@mohar/core/employees.js';
import { formatCount } from '@mohar/core/format.js';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, PersonHero, Stack, Text } from '../../components/ui/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { queryEmployeeBalances } from '../../services/leave.service.js';
import { queryAttendanceMonth } from '../../services/punches.service.js';
import { RADIUS, useTheme } from '../../theme/index.js';
import { EmployeeStatusBadge } from './EmployeeRow.js';

/** Loads the hero's leave and attendance figures. It takes an id, so they load beside the record. */
export function useActivityFigures(employeeId) {
    const balances = useServerData(queryEmployeeBalances(employeeId)).data?.items;
    const month = useServerData(queryAttendanceMonth(employeeId, toMonth(useToday()))).data;
    const ratePct = month?.counts.ratePct;
    return [
        {
            label: 'Leave left',
            value:
                balances &&
                formatCount(
                    sumBy(balances, ({ balance }) => balance),
                    'day',
                ),
        },
        { label: 'Attendance', value: ratePct == null ? null : `${ratePct}%` },
    ];
}

function HeroFigures({ figures }) {
    const { palette, tones } = useTheme();
    return (
        <Inline gap={0} style={[styles.figures, { backgroundColor: palette.heroRaised }]}>
            {figures.map(({ label, value }, index) => (
                <Fragment key={label}>
                    {index > 0 ? (
                        <View style={[styles.rule, { backgroundColor: tones.brand.bar }]} />
                    ) : null}
                    <Stack fill gap={0}>
                        <Text variant="row" color="onDark" align="center">
                            {value ?? '–'}
                        </Text>
                        <Text variant="caption" color="onDarkMuted" align="center">
                            {label}
                        </Text>
                    </Stack>
                </Fragment>
            ))}
        </Inline>
    );
}

export function EmployeeHero({ employee, activityFigures }) {
    const today = useToday();
    const tenure = { label: 'With us', value: describeTenure(employee, today) };
    return (
        <PersonHero
            employee={employee}
            badge={<EmployeeStatusBadge employee={employee} today={today} />}
        >
            <HeroFigures figures={[tenure, ...activityFigures]} />
        </PersonHero>
    );
}

const styles = StyleSheet.create({
    figures: { paddingVertical: 9, borderRadius: RADIUS.control },
    rule: { width: 1, height: 28 },
});
