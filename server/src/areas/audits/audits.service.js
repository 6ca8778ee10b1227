import { sumBy } from '@mohar/core/collections.js';
import { formatCount } from '@mohar/core/format.js';
import { AUDIT_KIND_LABELS } from '@mohar/core/schemas/audits.js';
import { MAX_PAGE_SIZE } from '@mohar/core/schemas/fields.js';
import {
    acquireLock,
    countRows,
    fetchPage,
    buildJoin,
    selectFrom,
    whereDefined,
} from '#platform/database/queries.js';
import { assertFound, insertRecord } from '#platform/database/records.js';
import { listFindings } from './findings.service.js';
import { reconcileFindings } from './reconcile.js';
import { checkEmployees } from './rules/employee-findings.js';
import { RULES_BY_KIND } from './rules/index.js';

const AUDIT = { table: 'audits', name: 'audit', jsonFields: ['rules'] };

function selectAudits(context) {
    return selectFrom(context, 'audits')
        .join(...buildJoin('users', 'audits.runBy'))
        .select('audits.*', 'users.name as runByName');
}

export function listAudits(context, { kind, ...page }) {
    return fetchPage(
        selectAudits(context).modify(whereDefined, { kind }),
        page,
        ['audits.id'],
        'desc',
    );
}

/** `findings` is the first page of GET /audit-findings?auditId=, and `findingsCursor` continues it. */
export async function getAudit(context, id) {
    const audit = assertFound(await selectAudits(context).where('audits.id', id).first());
    const { items, nextCursor } = await listFindings(context, {
        auditId: id,
        limit: MAX_PAGE_SIZE,
    });
    return { ...audit, findings: items, findingsCursor: nextCursor };
}

async function applyRules(context, run) {
    const rules = RULES_BY_KIND[run.kind];
    const employeeFindings = await checkEmployees(
        context,
        rules.filter((rule) => rule.checkEmployee),
    );
    const results = [];
    for (const rule of rules) {
        const found = employeeFindings.get(rule) ?? (await rule.listFindings(context));
        const counts = await reconcileFindings(context, run, rule, found);
        results.push({ ruleId: rule.id, title: rule.title, ...counts });
    }
    return results;
}

export async function runAudit(context, { kind }) {
    await acquireLock(context, `audit:${kind}`);
    const earlierRunCount = await countRows(selectFrom(context, 'audits').where({ kind }));
    const run = {
        kind,
        runNumber: earlierRunCount + 1,
        runAt: context.now,
        runBy: context.actor.id,
    };
    const rules = await applyRules(context, run);
    const totals = {
        openCount: sumBy(rules, (rule) => rule.openCount),
        newCount: sumBy(rules, (rule) => rule.newCount),
        fixedCount: sumBy(rules, (rule) => rule.fixedCount),
    };
    const summary = `ran a ${AUDIT_KIND_LABELS[kind].toLowerCase()} audit, with ${formatCount(totals.openCount, 'finding')}`;
    const { id } = await insertRecord(
        context,
        AUDIT,
        { ...run, ...totals, rules },
        { action: 'run', summary },
    );
    return getAudit(context, id);
}
