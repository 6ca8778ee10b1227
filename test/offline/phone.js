import { afterEach, beforeEach } from 'vitest';
import { startFaultServer } from '../../dev/server/fault-server.js';
import { sendDecision } from '../../src/services/approvals.service.js';
import { configureHttp, setTokens } from '../../src/services/http.js';
import { createSession, requestSignInCode } from '../../src/services/sign-in.service.js';
import { createApprovalQueue } from '../../src/state/approval-queue.js';

export const MANAGER = { id: 'manager', email: 'rahul@kaveri.example', role: 'manager' };
export const HR_ADMIN = { id: 'hr', email: 'ananya@kaveri.example', role: 'hr' };

/** Gives each test the app's real HTTP client and approval queue, connected to a fault server. */
export function setUpPhone() {
    const storedValues = new Map();
    const storage = {
        getItem: async (key) => storedValues.get(key) ?? null,
        setItem: async (key, value) => storedValues.set(key, value),
    };
    const phone = {
        /** Discards everything in memory, as killing the app does. */
        async restartApp() {
            phone.queue?.closeQueue();
            phone.queue = createApprovalQueue({
                storage,
                userId: phone.user.id,
                sendDecision,
                onChange(decisions) {
                    phone.decisions = decisions;
                },
            });
            await phone.queue.restoreDecisions();
        },

        async createTokens({ email }) {
            await requestSignInCode({ email });
            return createSession({ email, code: phone.server.getMailedCode(email) });
        },

        async signIn(user) {
            setTokens(await phone.createTokens(user));
            phone.user = user;
            await phone.restartApp();
        },

        /** Adds a pending request to the server, queues a decision on it and returns the record. */
        async decideNewRequest(verb = 'approve') {
            const path = '/leave-requests';
            const record = phone.server.addRecord(path, { status: 'pending' });
            const body = verb === 'reject' ? { reason: 'No cover that week' } : {};
            await phone.queue.addDecisions([{ path, record: { ...record }, verb, body }]);
            return record;
        },
    };
    beforeEach(async () => {
        storedValues.clear();
        phone.server = await startFaultServer({ users: [MANAGER, HR_ADMIN] });
        configureHttp(phone.server.url, {
            onTokensChange() {},
            onReachabilityChange() {},
            onSessionExpiry: () => setTokens(null),
        });
        await phone.signIn(MANAGER);
    });
    afterEach(() => phone.server.stop());
    return phone;
}
