import { expect, test } from '../support/journey.js';
import { addLeaveFixture } from '../support/leave-fixture.js';

test('leave sent from the employee app panel reaches Home by itself', async ({
    app,
    company,
    server,
    context,
}) => {
    const { employee, manager } = await addLeaveFixture(company);
    await app.launchApp(manager);
    await app.waitForIdle();

    const workbench = await context.newPage();
    await workbench.goto(server.url);
    const panel = workbench.getByRole('region', { name: 'Employee app' });
    await panel.getByLabel('Employee').selectOption(employee.id);
    await panel.getByRole('button', { name: 'Send' }).click();

    await expect(panel.getByRole('status')).toHaveText('accepted');
    await expect(app.getButton('Leave: 1')).toBeVisible();
});
