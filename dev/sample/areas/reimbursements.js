import { shiftDate } from '@mohar/core/dates.js';
import { formatFullDate, formatNumber } from '@mohar/core/format.js';
import { drawPhoto } from '../drawings.js';

const VENDORS = {
    Travel: { title: 'Namma Cabs', color: '#0E7C70' },
    Meals: { title: 'Udupi Grand', color: '#9B6306' },
    Lodging: { title: 'Hotel Sahyadri', color: '#8E44AD' },
    Phone: { title: 'Deccan Telecom', color: '#0A6FC0' },
    Supplies: { title: 'Sri Ram Stationers', color: '#CE1570' },
};

// [days before today, name, category, amount, note, decision]
const CLAIMS = [
    [105, 'Meera Nair', 'Lodging', 8_400, 'Two nights for the Surat trade fair', 'approve'],
    [78, 'Imran Shaikh', 'Phone', 599, 'Monthly plan', 'approve'],
    [52, 'Pooja Kamath', 'Travel', 3_260, 'Airport cabs for the Delhi buyers’ visit', 'approve'],
    [41, 'Nikhil Patil', 'Meals', 4_900, 'Team dinner', 'reject'],
    [36, 'Revathi Prabhu', 'Supplies', 2_150, 'Shade cards and test swatches', 'approve'],
    [6, 'Meera Nair', 'Travel', 1_850, 'Cab to the Mysuru dealer', 'approve'],
    [3, 'Pooja Kamath', 'Meals', 2_740, 'Lunch with a wholesale buyer'],
    [2, 'Karthik Gowda', 'Supplies', 1_320, 'Safety gloves for the night shift'],
    [1, 'Meera Nair', 'Lodging', 6_200, 'One night in Coimbatore'],
    // The same date, vendor and amount draw the same receipt as Meera's cab above.
    [6, 'Nikhil Patil', 'Travel', 1_850, 'Cab to Mysuru'],
];

function planClaim({ hr, today, findEmployee }, [daysAgo, name, category, amount, note, decision]) {
    const date = shiftDate(today, -daysAgo);
    const spentOn = shiftDate(date, -2);
    async function run() {
        const lines = ['Tax invoice', formatFullDate(spentOn), `Total: Rs ${formatNumber(amount)}`];
        const { fileKey } = await hr.uploadFile(await drawPhoto({ ...VENDORS[category], lines }));
        const claim = await hr.post('/reimbursements', {
            employeeId: findEmployee(name).id,
            category,
            amount,
            spentOn,
            note,
            receiptKey: fileKey,
        });
        if (decision) {
            const reason =
                decision === 'reject' ? 'Outings come from the team’s budget' : undefined;
            await hr.postVerb('/reimbursements', claim, decision, { reason });
        }
    }
    return { date, run };
}

export function planEvents(sample) {
    return CLAIMS.map((plan) => planClaim(sample, plan));
}
