import { randomBytes } from 'node:crypto';
import { createCompanyDriver } from '../../dev/server/company-driver.js';

/** Monday 18 January 2027, 11:24 in India. Every test starts at this instant. */
export const TEST_START_TIME = '2027-01-18T05:54:00Z';

/** Creates an empty company in Karnataka, with factories that fill in valid defaults. */
export async function createTestCompany(server, overrides) {
    const domain = `${randomBytes(5).toString('hex')}.example`;
    const company = await createCompanyDriver(server, {
        name: 'Kaveri Looms',
        state: 'KA',
        hrName: 'Ananya Rao',
        hrEmail: `hr@${domain}`,
        ...overrides,
    });
    let serialNumber = 0;
    let defaultDepartment;

    function getNextSerial() {
        serialNumber += 1;
        return String(serialNumber).padStart(4, '0');
    }

    function addDepartment(values) {
        return company.hr.post('/departments', {
            name: `Department ${getNextSerial()}`,
            ...values,
        });
    }

    /** Employees and managers are in this department unless a test gives another. */
    function getDefaultDepartment() {
        defaultDepartment ??= addDepartment({ name: 'Sales' });
        return defaultDepartment;
    }

    /** The default is active since 2024, with a gross of 40,000 and a basic of 20,000. */
    async function addEmployee(values) {
        const serial = getNextSerial();
        return company.hr.post('/employees', {
            code: `KL-${serial}`,
            name: `Employee ${serial}`,
            email: `employee${serial}@${domain}`,
            departmentId: values?.departmentId ?? (await getDefaultDepartment()).id,
            gender: 'female',
            birthDate: '1990-06-15',
            joinDate: '2024-04-01',
            pan: `ABCPK${serial}L`,
            uan: `10090000${serial}`,
            esicNo: `310000${serial}`,
            bankAccount: `00012345${serial}`,
            ifsc: 'HDFC0001234',
            ctcAnnual: 480_000,
            basicMonthly: 20_000,
            ...values,
        });
    }

    /** Returns the new user's signed-in client. */
    async function addUser(role, values) {
        const serial = getNextSerial();
        const needsDepartment = role === 'manager' && !values?.departmentId && !values?.employeeId;
        return company.inviteUser({
            name: `User ${serial}`,
            email: `${role}${serial}@${domain}`,
            role,
            departmentId: needsDepartment ? (await getDefaultDepartment()).id : undefined,
            ...values,
        });
    }

    return { ...company, addDepartment, getDefaultDepartment, addEmployee, addUser };
}
