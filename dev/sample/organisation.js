import { shiftDate } from '@mohar/core/dates.js';
import { createRandom } from '../random.js';
import { inventIdentifiers, inventPerson, splitGross } from './people.js';

const OFFICES = [
    { name: 'Bengaluru office', state: 'KA', lat: 12.9716, lng: 77.5946 },
    { name: 'Pune office', state: 'MH', lat: 18.5204, lng: 73.8567 },
    { name: 'Hyderabad depot', state: 'TS', lat: 17.385, lng: 78.4867 },
    { name: 'Delhi showroom', state: 'DL', lat: 28.6315, lng: 77.2167 },
];

// A person is [name, gender, designation, monthly gross]. The first one heads the department.
// `staff` adds invented people: [count, designation, lowest gross, highest gross].
const DEPARTMENTS = [
    {
        name: 'Leadership',
        states: ['KA'],
        people: [['Vikram Iyer', 'male', 'Managing director', 450_000]],
    },
    {
        name: 'People',
        states: ['KA'],
        people: [
            ['Ananya Rao', 'female', 'Head of HR', 140_000],
            ['Shruti Hegde', 'female', 'HR executive', 58_000],
        ],
    },
    {
        name: 'Finance',
        states: ['KA'],
        people: [
            ['Nitin Kamath', 'male', 'Finance manager', 165_000],
            ['Sneha Patil', 'female', 'Accountant', 52_000],
        ],
        staff: [3, 'Accounts executive', 32_000, 55_000],
    },
    {
        name: 'Sales',
        states: ['KA', 'MH', 'MH', 'DL'],
        people: [
            ['Rahul Menon', 'male', 'Sales manager', 180_000],
            ['Meera Nair', 'female', 'Key account lead', 72_000],
            ['Pooja Kamath', 'female', 'Sales lead', 96_000],
            ['Nikhil Patil', 'male', 'Sales executive', 41_000],
        ],
        staff: [9, 'Sales executive', 30_000, 85_000],
    },
    {
        name: 'Weaving',
        states: ['KA'],
        people: [
            ['Lakshmi Narayan', 'female', 'Plant manager', 125_000],
            ['Karthik Gowda', 'male', 'Shift supervisor', 46_500],
            ['Manjunath Gowda', 'male', 'Loom operator', 19_500],
            ['Farhan Shaikh', 'male', 'Dye technician', 30_000],
        ],
        staff: [17, 'Loom operator', 15_000, 27_000],
    },
    {
        name: 'Quality',
        states: ['KA'],
        people: [
            ['Suresh Gowda', 'male', 'Quality manager', 110_000],
            ['Revathi Prabhu', 'female', 'Quality lead', 62_000],
        ],
        staff: [4, 'Quality inspector', 20_000, 38_000],
    },
    {
        name: 'Design',
        states: ['KA', 'MH'],
        people: [
            ['Aditi Deshmukh', 'female', 'Design head', 125_000],
            [
                'Venkata Satyanarayana Chakravarthy Bommireddipalli',
                'male',
                'Senior textile designer',
                88_000,
            ],
        ],
        staff: [4, 'Textile designer', 45_000, 90_000],
    },
    {
        name: 'Dispatch',
        states: ['TS', 'TS', 'MH'],
        people: [
            ['Joseph Mathew', 'male', 'Dispatch manager', 78_000],
            ['Imran Shaikh', 'male', 'Dispatch coordinator', 28_000],
        ],
        staff: [6, 'Warehouse associate', 14_000, 24_000],
    },
];

// The key of each signed-in client in `sample.users`, with the person's name and role.
const USERS = {
    secondHr: ['Shruti Hegde', 'hr'],
    financeHr: ['Nitin Kamath', 'hr'],
    leader: ['Vikram Iyer', 'leader'],
    manager: ['Rahul Menon', 'manager'],
    weavingManager: ['Lakshmi Narayan', 'manager'],
    qualityManager: ['Suresh Gowda', 'manager'],
};

export function toSampleEmail(name) {
    const words = name
        .toLowerCase()
        .replace(/[^a-z ]/g, '')
        .split(' ');
    return `${words[0]}.${words.at(-1)}@kaverilooms.example`;
}

function planDepartmentPeople(plan, random, usedNames) {
    const people = plan.people.map(([name, gender, designation, gross]) => ({
        name,
        gender,
        designation,
        gross,
        state: plan.states[0],
    }));
    const [staffCount = 0, designation, minGross, maxGross] = plan.staff ?? [];
    while (people.length < plan.people.length + staffCount) {
        const person = inventPerson(random);
        if (!usedNames.has(person.name)) {
            usedNames.add(person.name);
            const gross = random.nextInteger(minGross / 500, maxGross / 500) * 500;
            people.push({ ...person, designation, gross, state: random.pickItem(plan.states) });
        }
    }
    return people;
}

async function addEmployees(sample) {
    const random = createRandom('employees');
    const usedNames = new Set(DEPARTMENTS.flatMap((plan) => plan.people.map(([name]) => name)));
    for (const plan of DEPARTMENTS) {
        const department = await sample.hr.post('/departments', { name: plan.name });
        sample.departments[plan.name] = department;
        let head;
        for (const { gross, ...person } of planDepartmentPeople(plan, random, usedNames)) {
            const employee = await sample.hr.post('/employees', {
                ...person,
                ...inventIdentifiers(random),
                ...splitGross(gross),
                code: `KL-${String(sample.employees.length + 1).padStart(4, '0')}`,
                email: toSampleEmail(person.name),
                departmentId: department.id,
                officeId: sample.offices[person.state].id,
                managerId: (head ?? sample.employees[0])?.id,
                joinDate: shiftDate(sample.startDate, -random.nextInteger(400, 2_800)),
            });
            head ??= employee;
            sample.employees.push(employee);
        }
    }
}

async function inviteUsers(sample) {
    for (const [key, [name, role]] of Object.entries(USERS)) {
        const client = await sample.inviteUser({ name, role, email: toSampleEmail(name) });
        sample.users[key] = client;
        if (role === 'manager') {
            const path = `/departments/${client.user.departmentId}`;
            const { version } = await sample.hr.get(path);
            await sample.hr.patch(path, { version, headUserId: client.user.id });
        }
    }
}

/** Fills `sample.offices` (by state), `.departments` (by name), `.employees` and `.users`. */
export async function addOrganisation(sample) {
    const { version } = await sample.hr.get('/company');
    await sample.hr.patch('/company', {
        version,
        address: '14 Residency Road, Bengaluru 560025',
        ctcIncludesEmployerContributions: false,
    });
    for (const office of OFFICES) {
        sample.offices[office.state] = await sample.hr.post('/offices', office);
    }
    await addEmployees(sample);
    await inviteUsers(sample);
}
