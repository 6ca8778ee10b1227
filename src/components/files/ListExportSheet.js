import { shiftMonth, toMonth } from '@mohar/core/dates.js';
import { EXPORT_LIST_TITLES, MONTHLY_EXPORT_LISTS } from '@mohar/core/exports.js';
import { formatMonth } from '@mohar/core/format.js';
import { useState } from 'react';
import { useToday } from '../../hooks/useToday.js';
import { getListExportPath } from '../../services/imports.service.js';
import { useCurrentUser } from '../../state/session.js';
import { FieldFrame } from '../form/FieldFrame.js';
import { ChipBar, PeriodStepper } from '../ui/index.js';
import { ExportSheet } from './ExportSheet.js';

const FORMAT_OPTIONS = [
    { value: 'xlsx', label: 'Excel' },
    { value: 'csv', label: 'CSV' },
];

/** An ExportSheet for a download that comes as Excel or CSV. */
export function SpreadsheetExportSheet({ params, children, ...sheet }) {
    const [format, setFormat] = useState('xlsx');
    return (
        <ExportSheet {...sheet} params={{ ...params, format }}>
            {children}
            <FieldFrame label="Format">
                <ChipBar options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
            </FieldFrame>
        </ExportSheet>
    );
}

/** `listName` is a key of EXPORT_LIST_TITLES. */
export function ListExportSheet({ listName, onClose }) {
    const currentMonth = toMonth(useToday());
    const [month, setMonth] = useState(
        MONTHLY_EXPORT_LISTS.includes(listName) ? currentMonth : null,
    );
    return (
        <SpreadsheetExportSheet
            title={`Export ${EXPORT_LIST_TITLES[listName].toLowerCase()}`}
            path={getListExportPath(listName)}
            params={{ month }}
            onClose={onClose}
        >
            {month ? (
                <PeriodStepper
                    title={formatMonth(month)}
                    unit="month"
                    hasNext={month < currentMonth}
                    onStep={(step) => setMonth(shiftMonth(month, step))}
                />
            ) : null}
        </SpreadsheetExportSheet>
    );
}

/** Returns a list screen's header `exportAction`, which only HR gets, and the `exportSheet` to render. */
export function useListExport(listName) {
    const [isOpen, setIsOpen] = useState(false);
    const action = {
        icon: 'file-export',
        label: 'Export this list',
        onPress: () => setIsOpen(true),
    };
    return {
        exportAction: useCurrentUser().role === 'hr' ? action : undefined,
        exportSheet: isOpen ? (
            <ListExportSheet listName={listName} onClose={() => setIsOpen(false)} />
        ) : null,
    };
}
