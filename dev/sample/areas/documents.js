import { shiftDate } from '@mohar/core/dates.js';
import { formatFullDate } from '@mohar/core/format.js';
import { drawPdf, drawPhoto } from '../drawings.js';

const FOR_EMPLOYEE = { isEmployeeFacing: true };
const FOR_MANAGERS = { isSharedWithManager: true };
const FOR_BOTH = { ...FOR_EMPLOYEE, ...FOR_MANAGERS };
const APPOINTMENT_LETTER = { title: 'Appointment letter', ...FOR_EMPLOYEE, pageCount: 3 };
const PAN_CARD = { title: 'PAN card', isPhoto: true, color: '#0A6FC0' };

// `daysLeft` is the number of days from today to the expiry.
const COMPANY_PAPERS = [
    { title: 'Certificate of incorporation', color: '#1F2937' },
    { title: 'PF registration letter', color: '#0E7C70' },
    { title: 'Employee handbook', ...FOR_BOTH, pageCount: 4 },
    { title: 'Group health insurance policy', ...FOR_BOTH, daysLeft: 210, color: '#CE1570' },
    { title: 'Factory licence', ...FOR_MANAGERS, daysLeft: 26, color: '#9B6306' },
];
const PAPERS_BY_EMPLOYEE = {
    'Revathi Prabhu': [
        APPOINTMENT_LETTER,
        PAN_CARD,
        { title: 'Cancelled cheque', isPhoto: true, color: '#0B7D57' },
        { title: 'Salary revision letter', ...FOR_EMPLOYEE, color: '#8E44AD' },
        { title: 'Medical certificate', ...FOR_BOTH, daysLeft: -9, color: '#0E7C70' },
        { title: 'First-aid card', ...FOR_BOTH, daysLeft: 18, isPhoto: true, color: '#D11212' },
    ],
    'Meera Nair': [
        APPOINTMENT_LETTER,
        { title: 'Bank statement (password: kaveri)', password: 'kaveri' },
        { title: 'Driving licence', ...FOR_MANAGERS, daysLeft: 5, isPhoto: true },
    ],
    'Aditi Deshmukh': [APPOINTMENT_LETTER, PAN_CARD],
    'Imran Shaikh': [
        { title: 'Forklift permit', ...FOR_BOTH, daysLeft: -31, isPhoto: true, color: '#9B6306' },
    ],
};

async function addPaper(
    sample,
    { daysLeft, isPhoto, color, pageCount, password, ...details },
    employee,
) {
    const expiresOn = daysLeft === undefined ? null : shiftDate(sample.today, daysLeft);
    const lines = [
        employee ? `${employee.name}, ${employee.designation}` : 'Kaveri Looms, Bengaluru',
        `Issued on ${formatFullDate(employee?.joinDate ?? sample.startDate)}`,
        expiresOn && `Valid until ${formatFullDate(expiresOn)}`,
        'Specimen only',
    ].filter(Boolean);
    const drawPaper = isPhoto ? drawPhoto : drawPdf;
    const bytes = await drawPaper({ title: details.title, lines, color, pageCount, password });
    const { fileKey } = await sample.hr.uploadFile(bytes);
    const owner = { ownerType: employee ? 'employee' : 'company', ownerId: employee?.id };
    await sample.hr.post('/documents', { ...owner, ...details, expiresOn, fileKey });
}

export function planEvents(sample) {
    async function addPapers() {
        for (const paper of COMPANY_PAPERS) {
            await addPaper(sample, paper);
        }
        for (const [name, papers] of Object.entries(PAPERS_BY_EMPLOYEE)) {
            for (const paper of papers) {
                await addPaper(sample, paper, sample.findEmployee(name));
            }
        }
    }
    return [{ date: shiftDate(sample.startDate, 3), run: addPapers }];
}
