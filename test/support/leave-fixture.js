/** Adds Earned leave (12 a year, carrying up to 5), Meera Nair and her manager to a test company. */
export async function addLeaveFixture(company, leaveTypeValues) {
    const { hr } = company;
    const leaveType = await hr.post('/leave-types', {
        name: 'Earned leave',
        annualQuota: 12,
        carryForwardMax: 5,
        ...leaveTypeValues,
    });
    const employee = await company.addEmployee({ name: 'Meera Nair' });
    const manager = await company.addUser('manager', { name: 'Rahul Menon' });

    function requestLeave(from, to, values) {
        const defaults = { employeeId: employee.id, leaveTypeId: leaveType.id, halfDay: false };
        return hr.post('/leave-requests', { ...defaults, from, to, ...values });
    }

    function approveLeave(request, body) {
        return hr.postVerb('/leave-requests', request, 'approve', body);
    }

    async function takeLeave(from, to, values) {
        return approveLeave(await requestLeave(from, to, values));
    }

    async function getBalance(year = 2027, employeeId = employee.id) {
        const { items } = await hr.get(`/employees/${employeeId}/leave-balances`, { year });
        return items.find((item) => item.leaveTypeId === leaveType.id).balance;
    }

    const reloadRequest = ({ id }) => hr.get(`/leave-requests/${id}`);

    return {
        company,
        hr,
        manager,
        leaveType,
        employee,
        requestLeave,
        approveLeave,
        takeLeave,
        getBalance,
        reloadRequest,
    };
}
