import { STATE_NAMES } from '@mohar/core/states.js';
import { sentenceCase } from 'change-case';

const ABBREVIATIONS = /\b(bsr|ctc|edli|emi|eps|esi|hra|ifsc|nps|pan|pf|pt|tan|tds|uan)\b/gi;

const FIELD_LABELS = {
    allowanceMonthlyPaise: 'Special allowance a month',
    annualQuota: 'Days a year',
    areParentsSenior: 'Parents are 60 or over',
    assigneeId: 'Assigned to',
    basicMonthlyPaise: 'Basic a month',
    birthDate: 'Date of birth',
    bodyMd: 'Text',
    carryForwardMax: 'Most days carried forward',
    ctcAnnualPaise: 'CTC a year',
    ctcIncludesEmployerContributions: 'CTC includes employer’s PF and ESI',
    designation: 'Job title',
    disbursedOn: 'Paid out on',
    draftBodyMd: 'Draft text',
    edition: 'Version',
    email: 'E-mail',
    employeeIds: 'People involved',
    esicNo: 'ESI number',
    exitKind: 'Why they left',
    fixedCount: 'Fixed findings',
    geofenceRadiusMetres: 'Geofence, metres',
    hraMonthlyPaise: 'HRA a month',
    inAt: 'In',
    intervalMonths: 'Months between due dates',
    isEmployeeFacing: 'Shown to employees',
    isOpeningAssumed: 'Earlier pay is assumed',
    lat: 'Latitude',
    lng: 'Longitude',
    managerId: 'Reports to',
    newCount: 'New findings',
    offSaturdays: 'Saturdays off',
    offWeekdays: 'Days off',
    openCount: 'Open findings',
    opening: 'Earlier pay this year',
    outAt: 'Out',
    paidEmiCount: 'EMIs paid',
    parameters: 'Rates',
    parentsHealthInsurance: 'Parents’ health insurance',
    parts: 'Made up of',
    ratePct: 'Rate',
    rentAnnual: 'Rent a year',
    roleInCommittee: 'Seat',
    sizeBytes: 'Size',
    tenureMonths: 'Months to repay',
};

/** 'isPfMember' → 'Is PF member' */
export function toWords(identifier) {
    return sentenceCase(identifier).replace(ABBREVIATIONS, (word) => word.toUpperCase());
}

export function getFieldLabel(field) {
    const stem = field.replace(/^is(?=[A-Z])|(?<=.)(Paise|Pct|UserId|Id)$|Id(?=s$)/g, '');
    return FIELD_LABELS[field] ?? STATE_NAMES[field] ?? toWords(stem);
}
