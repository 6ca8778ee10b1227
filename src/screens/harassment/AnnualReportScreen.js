import { toYear } from '@mohar/core/dates.js';
import { formatFullDate, formatNumber } from '@mohar/core/format.js';
import { EMPLOYER_ACTION_LABELS } from '@mohar/core/harassment/cases.js';
import { FIRST_REPORT_YEAR, workshopSchema } from '@mohar/core/schemas/harassment.js';
import { useState } from 'react';
import { QueryStatus, ScrollBody } from '../../components/common/index.js';
import {
    DateField,
    DecisionDialog,
    FormDialog,
    TextField,
    useSchemaForm,
} from '../../components/form/index.js';
import {
    AmountRow,
    Card,
    PeriodBar,
    RoundButton,
    Row,
    RowCard,
    Text,
} from '../../components/ui/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import {
    addWorkshop,
    deleteWorkshop,
    queryAnnualReport,
} from '../../services/harassment.service.js';
import { useIsOffline } from '../../state/connection.js';
import { ConfidentialScreen, PrivacyNote } from './Confidential.js';

function WorkshopDialog({ onClose }) {
    const today = useToday();
    const form = useSchemaForm({
        schema: workshopSchema,
        defaultValues: { title: '', heldOn: today },
        onSubmit: (values) => addWorkshop(values),
    });
    return (
        <FormDialog
            form={form}
            title="Add a workshop"
            submitLabel="Save workshop"
            successMessage="Workshop saved"
            onClose={onClose}
        >
            <TextField name="title" label="What it covered" />
            <DateField name="heldOn" label="Held on" maxDate={today} />
        </FormDialog>
    );
}

function WorkshopsCard({ workshops }) {
    const isOffline = useIsOffline();
    const [isAdding, setIsAdding] = useState(false);
    const [workshopToDelete, setWorkshopToDelete] = useState(null);
    return (
        <>
            <RowCard title="Workshops held" aside={formatNumber(workshops.length)}>
                {workshops.map((workshop) => (
                    <Row
                        key={workshop.id}
                        icon="chalkboard-teacher"
                        tone="teal"
                        title={workshop.title}
                        subtitle={formatFullDate(workshop.heldOn)}
                        action={
                            <RoundButton
                                icon="trash-alt"
                                color="muted"
                                label={`Delete ${workshop.title}`}
                                disabled={isOffline}
                                onPress={() => setWorkshopToDelete(workshop)}
                            />
                        }
                    />
                ))}
                <Row
                    icon="plus"
                    title="Add a workshop"
                    disabled={isOffline}
                    onPress={() => setIsAdding(true)}
                />
            </RowCard>
            {isAdding ? <WorkshopDialog onClose={() => setIsAdding(false)} /> : null}
            {workshopToDelete ? (
                <DecisionDialog
                    title="Delete this workshop?"
                    message={workshopToDelete.title}
                    submitLabel="Delete workshop"
                    tone="bad"
                    onConfirm={() => deleteWorkshop(workshopToDelete)}
                    onClose={() => setWorkshopToDelete(null)}
                />
            ) : null}
        </>
    );
}

function AnnualReport({ report }) {
    const actionCounts = Object.entries(report.actionCounts);
    return (
        <>
            <Card title="Complaints" aside={`As of ${formatFullDate(report.asOf)}`}>
                <AmountRow label="Received" value={formatNumber(report.receivedCount)} />
                <AmountRow label="Disposed of" value={formatNumber(report.disposedCount)} />
                <AmountRow label="Pending" value={formatNumber(report.pendingCount)} />
                <AmountRow
                    label="Pending for over 90 days"
                    value={formatNumber(report.overdueCount)}
                    color={report.overdueCount > 0 ? 'bad' : 'text'}
                />
            </Card>
            <Card title="Action taken by the employer">
                {actionCounts.map(([action, count]) => (
                    <AmountRow
                        key={action}
                        label={EMPLOYER_ACTION_LABELS[action]}
                        value={formatNumber(count)}
                    />
                ))}
                {actionCounts.length === 0 ? (
                    <Text color="muted">None in {report.year}</Text>
                ) : null}
            </Card>
            <WorkshopsCard workshops={report.workshops} />
            <PrivacyNote>
                {report.hasYearEnded
                    ? 'Every case is counted, except any in which you could be a party. All members see this note.'
                    : 'Until the year ends, only the cases that you sit on are counted.'}
            </PrivacyNote>
        </>
    );
}

export function AnnualReportScreen() {
    const currentYear = toYear(useToday());
    const [year, setYear] = useState(currentYear);
    const query = useServerData(queryAnnualReport(year));
    return (
        <ConfidentialScreen
            title="Annual report"
            toolbar={
                <PeriodBar
                    title={String(year)}
                    subtitle="Calendar year"
                    unit="year"
                    hasPrevious={year > FIRST_REPORT_YEAR}
                    hasNext={year < currentYear}
                    onStep={(step) => setYear(year + step)}
                />
            }
        >
            <ScrollBody>
                {query.data ? <AnnualReport report={query.data} /> : <QueryStatus query={query} />}
            </ScrollBody>
        </ConfidentialScreen>
    );
}
