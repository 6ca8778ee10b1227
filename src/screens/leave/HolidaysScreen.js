import { toYear } from '@mohar/core/dates.js';
import { formatWeekdayDate } from '@mohar/core/format.js';
import { useState } from 'react';
import { PagedList, Screen } from '../../components/common/index.js';
import { useListExport } from '../../components/files/index.js';
import { PeriodBar, Row } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { queryHolidays } from '../../services/holidays.service.js';
import { useCurrentUser } from '../../state/session.js';
import { HolidayDialog } from './HolidayDialog.js';

export function HolidaysScreen() {
    const canEdit = useCurrentUser().role === 'hr';
    const today = useToday();
    const [year, setYear] = useState(toYear(today));
    const [dialogProps, setDialogProps] = useState(null);
    const list = usePagedList(queryHolidays({ year }));
    const initialDate = year === toYear(today) ? today : `${year}-01-01`;
    const addAction = canEdit
        ? { label: 'Add a holiday', onPress: () => setDialogProps({ initialDate }) }
        : undefined;
    const { exportAction, exportSheet } = useListExport('holidays');

    return (
        <Screen
            title="Holidays"
            action={exportAction}
            toolbar={
                <PeriodBar
                    title={String(year)}
                    unit="year"
                    onStep={(step) => setYear(year + step)}
                />
            }
            addAction={list.items.length > 0 ? addAction : undefined}
        >
            <PagedList
                list={list}
                empty={{
                    icon: 'flag',
                    tone: 'good',
                    title: `No holidays in ${year}`,
                    message: 'A holiday never counts as leave or absence.',
                    action: addAction,
                }}
                renderRow={(holiday) => (
                    <Row
                        icon="flag"
                        tone={holiday.date < today ? 'neutral' : 'good'}
                        title={holiday.name}
                        subtitle={`${formatWeekdayDate(holiday.date)} · ${holiday.officeName ?? 'All offices'}`}
                        onPress={canEdit ? () => setDialogProps({ holiday }) : undefined}
                    />
                )}
            />
            {dialogProps ? (
                <HolidayDialog
                    {...dialogProps}
                    onSaved={({ date }) => setYear(toYear(date))}
                    onClose={() => setDialogProps(null)}
                />
            ) : null}
            {exportSheet}
        </Screen>
    );
}
