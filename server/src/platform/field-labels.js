import { sentenceCase } from 'change-case';

const ABBREVIATIONS = /\b(bsr|ctc|edli|emi|eps|esi|hra|ifsc|nps|pan|pf|pip|pt|rca|tan|tds|uan)\b/gi;

const FIELD_LABELS = {
    allowanceMonthlyPaise: 'Special allowance a month',
    basicMonthlyPaise: 'Basic a month',
    birthDate: 'Date of birth',
    bodyMd: 'Text',
    ctcAnnualPaise: 'CTC a year',
    ctcIncludesEmployerContributions: 'CTC includes employer’s PF and ESI',
    designation: 'Job title',
    draftBodyMd: 'Draft text',
    email: 'E-mail',
    esicNo: 'ESI number',
    exitKind: 'Why they left',
    hraMonthlyPaise: 'HRA a month',
    inAt: 'In',
    lat: 'Latitude',
    lng: 'Longitude',
    managerId: 'Reports to',
    outAt: 'Out',
    ratePct: 'Interest, %',
    sizeBytes: 'Size in bytes',
};

/** 'isPfMember' → 'Is PF member' */
export function toWords(identifier) {
    return sentenceCase(identifier).replace(ABBREVIATIONS, (word) => word.toUpperCase());
}

export function getFieldLabel(field) {
    const stem = field.replace(/^is(?=[A-Z])|(?<=.)(Paise|UserId|Id)$|Id(?=s$)/g, '');
    return FIELD_LABELS[field] ?? toWords(stem).replace(/ pct$/, ', %');
}
