import { fetchPage, hasRows, buildJoin, selectFrom } from '#platform/database/queries.js';
import { getAccessibleCase, recordCaseAudit } from './case-access.js';

// The app reloads a case after each change, so reads within this interval count as one opening.
const OPENING_INTERVAL_MS = 30 * 60_000;

export async function recordOpening(context, harassmentCase) {
    const opening = { caseId: harassmentCase.id, userId: context.actor.id };
    const recentOpenings = selectFrom(context, 'caseOpenings')
        .where(opening)
        .where('at', '>', new Date(context.now - OPENING_INTERVAL_MS));
    if (await hasRows(recentOpenings)) {
        return;
    }
    await context
        .db('caseOpenings')
        .insert({ ...opening, companyId: context.companyId, at: context.now })
        .onConflict()
        .ignore();
    recordCaseAudit(context, harassmentCase, { action: 'view', phrase: 'opened' });
}

export async function listOpenings(context, caseId, page) {
    await getAccessibleCase(context, caseId);
    const query = selectFrom(context, 'caseOpenings')
        .join(...buildJoin('users', 'caseOpenings.userId'))
        .where({ caseId })
        .select('userId', 'at', 'users.name');
    return fetchPage(query, page, ['caseOpenings.at', 'caseOpenings.userId'], 'desc');
}
