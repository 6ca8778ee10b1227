import { sumBy } from '@mohar/core/collections.js';
import { toPercentage } from '@mohar/core/percentages.js';
import { isManager, limitToDepartment } from '#platform/access.js';
import {
    fetchPage,
    insertRows,
    buildJoin,
    selectFrom,
    whereContains,
    whereDefined,
} from '#platform/database/queries.js';
import {
    assertFound,
    deleteRecord,
    insertRecord,
    lockRecord,
    lockRecordAtVersion,
    updateRecord,
} from '#platform/database/records.js';
import { ForbiddenError, RuleError } from '#platform/errors.js';

const POLICY = {
    table: 'policies',
    name: 'policy',
    describe: (policy) => `the policy “${policy.title}”`,
};
const NO_DRAFT = { draftTitle: null, draftBodyMd: null };

/** Counts cover today's active staff, and for a manager only their department. */
function selectWithCounts(context) {
    const { db } = context;
    const selectSum = (table, column) =>
        selectFrom(context, table)
            .modify(limitToDepartment, context, 'departmentId')
            .select(db.raw('coalesce(sum(??), 0)', column));
    return selectFrom(context, 'policies').select({
        ackCount: selectSum('policyAckCounts', 'ackCount').where({
            policyId: db.ref('policies.id'),
            edition: db.ref('policies.edition'),
        }),
        staffCount: selectSum('headcounts', 'activeCount'),
    });
}

function presentPolicy(context, row) {
    const policy = isManager(context) ? { ...row, ...NO_DRAFT } : row;
    return { ...policy, ackPct: toPercentage(policy.ackCount, policy.staffCount) };
}

function selectEditions(context, policyId) {
    return selectFrom(context, 'policyEditions')
        .leftJoin(...buildJoin('users', 'policyEditions.publishedBy'))
        .where({ policyId })
        .select('edition', 'title', 'publishedAt', 'users.name as publishedByName')
        .orderBy('edition', 'desc');
}

export async function listPolicies(context, { q, status, hasDraft, ...page }) {
    const query = selectWithCounts(context)
        .select(
            'id',
            'version',
            'title',
            'status',
            'edition',
            'publishedAt',
            'updatedAt',
            'draftTitle',
        )
        .modify(whereDefined, { status })
        .modify(whereContains, ['title'], q);
    if (isManager(context)) {
        query.whereNot({ status: 'draft' });
    } else if (hasDraft) {
        query.whereRaw("(status = 'draft' or draft_title is not null)");
    }
    const { items, nextCursor } = await fetchPage(query, page, ['title', 'id']);
    return { items: items.map((policy) => presentPolicy(context, policy)), nextCursor };
}

export async function getPolicy(context, id) {
    const policy = assertFound(await selectWithCounts(context).where({ id }).first('policies.*'));
    if (isManager(context) && policy.status === 'draft') {
        throw new ForbiddenError();
    }
    return { ...presentPolicy(context, policy), editions: await selectEditions(context, id) };
}

export async function getEdition(context, { id, edition }) {
    const editions = await selectEditions(context, id)
        .whereIn('edition', [edition - 1, edition])
        .select('bodyMd');
    const findEdition = (number) => editions.find((row) => row.edition === number);
    return { ...assertFound(findEdition(edition)), previous: findEdition(edition - 1) ?? null };
}

export async function getPolicySummary(context) {
    const published = await selectWithCounts(context).where({ status: 'published' });
    const ackPct = toPercentage(
        sumBy(published, (policy) => policy.ackCount),
        sumBy(published, (policy) => policy.staffCount),
    );
    return { policies: { publishedCount: published.length, ackPct } };
}

export async function createPolicy(context, values) {
    const { id } = await insertRecord(context, POLICY, values);
    return getPolicy(context, id);
}

async function savePolicy(context, policy, changes, audit) {
    await updateRecord(context, POLICY, policy, changes, audit);
    return getPolicy(context, policy.id);
}

/** Once a policy has been published, an edit changes only the draft of its next edition. */
export async function editPolicy(context, { id, version, title, bodyMd }) {
    const policy = await lockRecordAtVersion(context, POLICY, { id, version });
    if (policy.status === 'draft') {
        return savePolicy(context, policy, { title, bodyMd });
    }
    const draft = {
        draftTitle: title ?? policy.draftTitle ?? policy.title,
        draftBodyMd: bodyMd ?? policy.draftBodyMd ?? policy.bodyMd,
    };
    const isUnchanged = draft.draftTitle === policy.title && draft.draftBodyMd === policy.bodyMd;
    return savePolicy(context, policy, isUnchanged ? NO_DRAFT : draft, {
        summary: `drafted version ${policy.edition + 1} of ${POLICY.describe(policy)}`,
    });
}

export async function publishPolicy(context, reference) {
    const policy = await lockRecordAtVersion(context, POLICY, reference);
    if (policy.status !== 'draft' && !policy.draftTitle) {
        throw new RuleError(
            'nothing_to_publish',
            `Nothing has changed since version ${policy.edition}`,
        );
    }
    const published = {
        edition: policy.edition + 1,
        title: policy.draftTitle ?? policy.title,
        bodyMd: policy.draftBodyMd ?? policy.bodyMd,
        publishedAt: context.now,
    };
    await insertRows(context, 'policyEditions', [
        { ...published, policyId: policy.id, publishedBy: context.actor.id },
    ]);
    const summary = `published version ${published.edition} of ${POLICY.describe(published)}`;
    const changes = { ...published, ...NO_DRAFT, status: 'published' };
    return savePolicy(context, policy, changes, { action: 'publish', summary });
}

export async function discardDraft(context, reference) {
    const policy = await lockRecordAtVersion(context, POLICY, reference);
    if (!policy.draftTitle) {
        throw new RuleError('no_draft', 'This policy has no next version to discard');
    }
    return savePolicy(context, policy, NO_DRAFT, {
        summary: `discarded the draft of ${POLICY.describe(policy)}`,
    });
}

export async function archivePolicy(context, reference) {
    const policy = await lockRecordAtVersion(context, POLICY, reference);
    if (policy.status !== 'published') {
        throw new RuleError('wrong_status', 'Only a published policy can be archived');
    }
    const summary = `archived ${POLICY.describe(policy)}`;
    return savePolicy(context, policy, { status: 'archived' }, { action: 'archive', summary });
}

export async function restorePolicy(context, reference) {
    const policy = await lockRecordAtVersion(context, POLICY, reference);
    if (policy.status !== 'archived') {
        throw new RuleError('wrong_status', 'Only an archived policy can be restored');
    }
    const summary = `restored ${POLICY.describe(policy)}`;
    return savePolicy(context, policy, { status: 'published' }, { action: 'restore', summary });
}

export async function deletePolicy(context, id) {
    const policy = await lockRecord(context, POLICY, id);
    if (policy.status !== 'draft') {
        throw new RuleError(
            'wrong_status',
            'A policy that has been published can only be archived',
        );
    }
    await deleteRecord(context, POLICY, policy);
}
