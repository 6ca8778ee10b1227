import { toCsvBytes } from '../../support/imports.js';
import { chooseFile } from '../../support/phone.js';

const HEADINGS = 'Emp Code,Employee Name,Dept,Location,DOJ,CTC,Basic,A/c No,Blood group';
const NEW_ROWS = [
    'N-001,Ishita Banerjee,Exports,Kolkata,05/04/2021,"9,60,000",40000,000123456789,O+',
    'N-002,Venkata Satyanarayana Chakravarthy,Sales,Kolkata,5-Apr-21,"1,44,00,000",600000,50100234567,B+',
];
const BAD_ROWS = [
    'N-003,Farhan Ali,Sales,,31/02/2021,480000,20000,1.23457E+15,A+',
    'N-001,Leela Menon,Sales,,01/07/2022,480000,20000,,A+',
];

function showPreview({ extraRows = [], openPart } = {}) {
    return {
        screen: 'Import',
        getParams: () => ({ kind: 'employees' }),
        async prepare(app, sample) {
            const changedRow = `${sample.findEmployee('Meera Nair').code},,Exports,,,1800000,,91802001122334,`;
            const buffer = toCsvBytes([HEADINGS, ...NEW_ROWS, changedRow, ...extraRows]);
            await chooseFile(app, { name: 'Staff list.csv', mimeType: 'text/csv', buffer });
            await app.getText('Review import').waitFor();
            await openPart?.(app);
        },
    };
}

const showKind = (kind) => ({ screen: 'Import', getParams: () => ({ kind }) });

export const views = [
    { name: 'kinds', screen: 'Import' },
    { name: 'file', ...showKind('employees') },
    { name: 'ctc-question', user: 'emptyHr', ...showKind('employees') },
    {
        name: 'template',
        ...showKind('taxOpenings'),
        prepare: (app) => app.tapRow('Get the template'),
    },
    { name: 'summary', ...showPreview() },
    { name: 'new', ...showPreview({ openPart: (app) => app.tapTab('New') }) },
    { name: 'changed', ...showPreview({ openPart: (app) => app.tapTab('Changed') }) },
    { name: 'problems', ...showPreview({ extraRows: BAD_ROWS }) },
    { name: 'columns', ...showPreview({ openPart: (app) => app.tapRow('Match columns') }) },
    { name: 'export', screen: 'Export' },
    { name: 'export-list', screen: 'Export', prepare: (app) => app.tapRow('Payslips') },
    { name: 'not-permitted', user: 'manager', screen: 'Export' },
];
