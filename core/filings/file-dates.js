export const FILE_DATE_PATTERNS = [
    'DD/MM/YYYY',
    'DD-MM-YYYY',
    'YYYY-MM-DD',
    'DDMMYYYY',
    'YYYYMMDD',
];

export function formatFileDate(date, datePattern = 'DD/MM/YYYY') {
    const [year, month, day] = date.split('-');
    return datePattern.replace('YYYY', year).replace('MM', month).replace('DD', day);
}
