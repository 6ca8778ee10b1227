import { expect, test } from '../support/journey.js';

async function signInByCode(app, server, email) {
    await app.launchApp();
    await app.fillField('Work e-mail', email);
    await app.tapButton('E-mail me a code');
    await expect(app.getText('Check your e-mail')).toBeVisible();
    await app.fillField('8-digit code', server.mailbox.findSignInCode(email));
    await app.tapButton('Sign in');
}

test('a mailed code leads to Home', async ({ app, company, server }) => {
    await signInByCode(app, server, company.hr.user.email);
    await expect(app.getText('Mon 18 Jan 2027 · Kaveri Looms')).toBeVisible();
});

test('an employee’s e-mail has no company account', async ({ app, company, server }) => {
    const employee = await company.addEmployee();
    await signInByCode(app, server, employee.email);
    await expect(app.getText('No active company account')).toBeVisible();
});

test('concurrent 401 replies cause one refresh', async ({ app, company, server, page }) => {
    await app.launchApp(company.hr);
    await app.waitForIdle();
    const requestPaths = [];
    page.on('request', (request) => requestPaths.push(new URL(request.url()).pathname));
    server.clock.setTime(server.clock.now().getTime() + 20 * 60_000);
    await page.reload();
    await expect(app.getButton('Settings')).toBeVisible();
    await app.waitForIdle();
    expect(requestPaths.filter((path) => path.endsWith('/auth/refresh'))).toHaveLength(1);
});
