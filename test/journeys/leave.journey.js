import { expect, test } from '../support/journey.js';
import { addLeaveFixture } from '../support/leave-fixture.js';

function getCard(app, employeeName) {
    return app.page.getByRole('group', { name: `${employeeName}’s request` });
}

async function swipeFrom(app, locator, distance) {
    const { x, y, width, height } = await locator.boundingBox();
    const [startX, startY] = [x + width / 2, y + height / 2];
    await app.page.mouse.move(startX, startY);
    await app.page.mouse.down();
    await app.page.mouse.move(startX + distance, startY, { steps: 10 });
    await app.page.mouse.up();
}

async function openInbox(app, client) {
    await app.launchApp(client);
    await app.tapRow('Leave:');
    await app.waitForIdle();
}

test('a swipe approves a leave, two gestures from Home', async ({ app, company }) => {
    const { manager, requestLeave, getBalance } = await addLeaveFixture(company);
    await requestLeave('2027-01-20', '2027-01-22');
    await openInbox(app, manager);
    await expect(getCard(app, 'Meera Nair')).toContainText('12 → 9 days');
    await swipeFrom(app, app.getRow('Meera Nair'), 150);
    await expect(app.getButton('Undo')).toBeVisible();
    await app.page.clock.fastForward(4_000);
    await expect(app.getText('No leave is waiting for you')).toBeVisible();
    expect(await getBalance()).toBe(9);
});

test('check 2: a manager cannot approve 3 days against a balance of 2', async ({
    app,
    company,
}) => {
    const { manager, requestLeave, reloadRequest } = await addLeaveFixture(company, {
        annualQuota: 2,
    });
    const request = await requestLeave('2027-01-20', '2027-01-22');
    await openInbox(app, manager);
    await app.tapButton('Approve');
    await expect(app.getDialog()).toContainText('Not enough balance');
    await expect(app.getDialog()).toContainText('Short by1 day');
    expect((await reloadRequest(request)).status).toBe('pending');
});

test('HR overrides a short balance with an unpaid day', async ({ app, company }) => {
    const { hr, requestLeave, reloadRequest } = await addLeaveFixture(company, { annualQuota: 2 });
    const request = await requestLeave('2027-01-20', '2027-01-22');
    await openInbox(app, hr);
    await app.tapButton('Review override');
    await app.tapRadio('Unpaid day');
    await app.fillField('Reason for override', 'Her sister’s wedding');
    await app.tapButton('Override and approve');
    await expect(app.getText('No leave is waiting for you')).toBeVisible();
    expect(await reloadRequest(request)).toMatchObject({ status: 'approved', unpaidDays: 1 });
});

test('several requests approved at once each get their own result', async ({ app, company }) => {
    const { manager, requestLeave, getBalance } = await addLeaveFixture(company, {
        annualQuota: 3,
    });
    await requestLeave('2027-01-20', '2027-01-21');
    await requestLeave('2027-01-27', '2027-01-28');
    await openInbox(app, manager);
    await app.tapButton('Select');
    await app.tapButton('Select all');
    await app.tapButton('Approve 2 requests');
    await expect(app.getButton('Undo')).toBeVisible();
    await app.page.clock.fastForward(4_000);
    await expect(app.getText('1 of 2 decisions went through')).toBeVisible();
    await expect(app.getText('Not enough balance: Meera Nair has 1 day')).toBeVisible();
    expect(await getBalance()).toBe(1);
});

test('a new request reaches Home without a refresh', async ({ app, company }) => {
    const { manager, requestLeave } = await addLeaveFixture(company);
    await app.launchApp(manager);
    await expect(app.getButton('Leave: 0')).toBeVisible();
    await requestLeave('2027-01-20', '2027-01-22');
    await app.page.clock.fastForward(5_000);
    await expect(app.getButton('Leave: 1')).toBeVisible();
});

test.describe('with an approval made offline', () => {
    let fixture;
    let request;

    test.beforeEach(async ({ app, company, context }) => {
        fixture = await addLeaveFixture(company);
        request = await fixture.requestLeave('2027-01-20', '2027-01-20');
        await openInbox(app, fixture.manager);
        await context.setOffline(true);
        await expect(app.getText('Offline · data is under 1 min old')).toBeVisible();
        await app.tapButton('Approve');
        await expect(app.getText('1 decision queued')).toBeVisible();
        await app.page.clock.fastForward(5_000);
    });

    test('check 10: the approval is queued and syncs after reconnect', async ({ app, context }) => {
        await expect(getCard(app, 'Meera Nair')).toContainText(
            'It will be sent when you are back online',
        );
        expect((await fixture.reloadRequest(request)).status).toBe('pending');
        await context.setOffline(false);
        await expect(app.getText('No leave is waiting for you')).toBeVisible();
        expect((await fixture.reloadRequest(request)).status).toBe('approved');
    });

    test('a rival edit is shown with what changed', async ({ app, context }) => {
        await fixture.hr.patch(`/leave-requests/${request.id}`, {
            version: request.version,
            to: '2027-01-21',
        });
        await context.setOffline(false);
        await expect(app.getText('Changed elsewhere, review again')).toBeVisible();
        await expect(app.getText('You approved 1 day, but Meera now asks for 2.')).toBeVisible();
    });

    test('a cold start offline shows the cached inbox and the queue', async ({ app, context }) => {
        // The browser needs the network to load the app itself, so only the API stays unreachable.
        await context.route('**/api/**', (route) => route.abort());
        await context.setOffline(false);
        await app.page.reload();
        await app.tapRow('Leave:');
        await expect(app.getText('Offline · data is')).toBeVisible();
        await expect(getCard(app, 'Meera Nair')).toContainText('Approval queued');
    });

    test('signing out warns, and then leaves nothing on the phone', async ({ app }) => {
        await app.tapButton('Back');
        await app.tapButton('Settings');
        await app.tapButton('Sign out');
        await expect(app.getDialog()).toContainText('1 decision has not gone through');
        await app.tapButton('Discard and sign out');
        await expect
            .poll(() => app.page.evaluate(() => JSON.stringify(localStorage)))
            .not.toContain('Meera');
    });
});
