// A case is orphaned when no sitting member can open it: it arrived before there was a committee,
// or its members have all gone. Only the operator may learn of it, because HR can seat themselves.
import { listAllCases, listCaseMembers } from './case-access.js';

export async function listOrphanedCases(context) {
    const cases = [];
    for (const harassmentCase of await listAllCases(context)) {
        if ((await listCaseMembers(context, harassmentCase)).length === 0) {
            cases.push(harassmentCase);
        }
    }
    return cases;
}

/** The log line identifies neither the company nor the case. */
export async function alertOperator(context) {
    const cases = await listOrphanedCases(context);
    if (cases.some(({ status }) => status !== 'closed')) {
        context.logger.error('operator action required: run `npm run admin -- admit-to-case`');
    }
}
