import { getMonthStart, shiftDate, shiftMonth, toMonth } from '@mohar/core/dates.js';
import { createRandom } from '../../random.js';
import { toSampleEmail } from '../organisation.js';
import { inventIdentifiers, splitGross } from '../people.js';

function addSalesperson(sample, { gross, ...values }) {
    return sample.hr.post('/employees', {
        ...inventIdentifiers(createRandom(values.name)),
        ...splitGross(gross),
        email: toSampleEmail(values.name),
        designation: 'Sales executive',
        departmentId: sample.departments.Sales.id,
        officeId: sample.offices.KA.id,
        managerId: sample.findEmployee('Rahul Menon').id,
        ...values,
    });
}

async function transferToDesign(sample) {
    const { id } = sample.employees.findLast(
        ({ designation }) => designation === 'Accounts executive',
    );
    await sample.hr.postVerb('/employees', await sample.hr.get(`/employees/${id}`), 'transfer', {
        departmentId: sample.departments.Design.id,
        managerId: sample.findEmployee('Aditi Deshmukh').id,
        designation: 'Costing analyst',
        reason: 'Design needs its own costing for the export range',
    });
}

async function addDepartingConsultant(sample) {
    const consultant = await sample.inviteUser({
        name: 'Gautam Sen',
        email: 'gautam.sen@loomworks.example',
        role: 'manager',
        departmentId: sample.departments.Dispatch.id,
    });
    await consultant.post('/deletion-requests');
}

export function planEvents(sample) {
    const raiseDate = getMonthStart(shiftMonth(toMonth(sample.startDate), 2));
    const monthStart = getMonthStart(toMonth(sample.today));
    const joiner = {
        code: 'KL-0101',
        name: 'Tara Krishnan',
        gender: 'female',
        gross: 44_000,
        joinDate: monthStart,
    };
    const draft = {
        code: 'KL-0102',
        name: 'Abhay Kulkarni',
        gender: 'male',
        gross: 38_000,
        joinDate: shiftDate(sample.today, 14),
        status: 'draft',
        uan: null,
    };
    const salariesPath = `/employees/${sample.findEmployee('Revathi Prabhu').id}/salaries`;
    return [
        {
            date: raiseDate,
            run: () =>
                sample.hr.post(salariesPath, { ...splitGross(68_000), effectiveFrom: raiseDate }),
        },
        { date: raiseDate, run: () => transferToDesign(sample) },
        { date: shiftDate(monthStart, -12), run: () => addSalesperson(sample, joiner) },
        { date: shiftDate(sample.today, -3), run: () => addSalesperson(sample, draft) },
        { date: shiftDate(sample.today, -2), run: () => addDepartingConsultant(sample) },
    ];
}
