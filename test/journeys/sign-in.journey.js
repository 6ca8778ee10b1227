import { expect, test } from '../support/journey.js';

async function signInByCode(app, server, email) {
    await app.launchApp();
    await app.fillField('Work e-mail', email);
    await app.tapButton('E-mail me a code');
    await expect(app.getText('Check your e-mail')).toBeVisible();
    await app.fillField('8-digit code', server.mailbox.findSignInCode(email));
    await app.tapButton('Sign in');
}

test('a passkey added after a sign-in by code signs in next time', async ({
    app,
    company,
    server,
    page,
}) => {
    const { email } = company.hr.user;
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('WebAuthn.enable');
    await devTools.send('WebAuthn.addVirtualAuthenticator', {
        options: {
            protocol: 'ctap2',
            transport: 'internal',
            hasResidentKey: true,
            hasUserVerification: true,
            isUserVerified: true,
        },
    });
    await signInByCode(app, server, email);
    await app.tapButton('Add a passkey');
    await expect(app.getText('Passkey added')).toBeVisible();
    await app.tapButton('Settings');
    await app.tapButton('Sign out');
    await app.getDialog().getByRole('button', { name: 'Sign out' }).click();
    await app.fillField('Work e-mail', email);
    await app.tapButton('Use a passkey');
    await expect(app.getText('Welcome, Ananya')).toBeVisible();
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
