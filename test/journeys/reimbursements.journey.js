import { drawPhoto } from '../../dev/sample/drawings.js';
import { expect, test } from '../support/journey.js';

test('a manager’s offline approval of a claim is sent on reconnecting', async ({
    app,
    company,
    context,
}) => {
    const { recordId } = await company.sendEmployeeRequest({
        employeeId: (await company.addEmployee()).id,
        kind: 'reimbursement',
        payload: { category: 'Travel', amount: 1_850 },
        attachment: await drawPhoto({ title: 'Cab' }),
    });
    await app.launchApp(await company.addUser('manager'));
    await app.tapButton('Reimbursements: 1');
    await expect(app.getText('₹1,850')).toBeVisible();
    await context.setOffline(true);
    await app.tapButton('Approve');
    await expect(app.getText('It will be sent when you are back online')).toBeVisible();
    await context.setOffline(false);
    await expect(app.getText('No claims to decide')).toBeVisible();
    expect((await company.hr.get(`/reimbursements/${recordId}`)).status).toBe('approved');
});
