import { formatWeekdayFullDate } from '@mohar/core/format.js';
import { useState } from 'react';
import { RecordPickerSheet } from '../../components/form/index.js';
import { Row, RowCard } from '../../components/ui/index.js';
import { useServerAction } from '../../hooks/useServerData.js';
import { assignFiling } from '../../services/filings.service.js';
import { toCalendarEvent } from './calendar-events.js';
import { DueDateDialog } from './DueDateDialog.js';
import { joinDetails } from './presentation.js';
import { useDeviceCalendar } from './useDeviceCalendar.js';

export function OpenFilingRows({ filing, canEdit }) {
    const [openOverlay, setOpenOverlay] = useState(null);
    const { addEvent, deniedDialog } = useDeviceCalendar();
    const assignment = useServerAction((owner) => assignFiling(filing, { ownerId: owner.id }), {
        successMessage: 'Owner changed',
    });
    const closeOverlay = () => setOpenOverlay(null);
    return (
        <>
            <RowCard>
                <Row
                    icon="calendar-day"
                    tone={filing.dueDate ? 'info' : 'waiting'}
                    title={
                        filing.dueDate
                            ? formatWeekdayFullDate(filing.dueDate)
                            : 'Confirm the due date'
                    }
                    subtitle={
                        filing.dueDate
                            ? joinDetails('Due date', filing.dueDateReason)
                            : 'This state’s due date is not on file'
                    }
                    onPress={canEdit ? () => setOpenOverlay('dueDate') : undefined}
                />
                <Row
                    personName={filing.ownerName}
                    title={filing.ownerName}
                    subtitle="Owner · gets the reminders"
                    disabled={assignment.isBusy}
                    onPress={canEdit ? () => setOpenOverlay('owner') : undefined}
                />
                {filing.dueDate ? (
                    <Row
                        icon="calendar-plus"
                        title="Add to your calendar"
                        subtitle="As an all-day event on this phone"
                        onPress={() => addEvent(toCalendarEvent(filing))}
                    />
                ) : null}
            </RowCard>
            {openOverlay === 'dueDate' ? (
                <DueDateDialog filing={filing} onClose={closeOverlay} />
            ) : null}
            {openOverlay === 'owner' ? (
                <RecordPickerSheet
                    kind="user"
                    filters={{ role: 'hr' }}
                    title="Owner"
                    value={filing.ownerId}
                    onSelect={assignment.run}
                    onClose={closeOverlay}
                />
            ) : null}
            {deniedDialog}
        </>
    );
}
