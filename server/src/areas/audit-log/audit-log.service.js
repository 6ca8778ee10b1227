import { pickFields } from '@mohar/core/collections.js';
import { toCompanyDate, toCompanyTime } from '@mohar/core/dates.js';
import { isManager } from '#platform/access.js';
import { recordAudit } from '#platform/audit/record.js';
import { fetchInBatches } from '#platform/database/batches.js';
import { fetchPage } from '#platform/database/queries.js';
import { toWords } from '#platform/field-labels.js';
import { createCsvResponse } from '#platform/spreadsheets/csv.js';
import {
    canReadDocumentDetails,
    listLoggedEntities,
    loadNames,
    RESTRICTED,
    selectEntries,
} from './audit-log.queries.js';
import { collectIds, describeChanges } from './changes.js';

const ACTOR_KIND_NAMES = {
    system: 'Mohar',
    operator: 'The server’s operator',
    employee: 'An employee',
};

const ENTITY_LABELS = {
    feedback: '360° answer',
    feedbackRequest: '360° request',
    filingSettings: 'Statutory settings',
    pip: 'Improvement plan',
    rca: 'Root-cause analysis',
    rcaAction: 'Corrective action',
    session: 'Sign-in',
    thresholdRequest: 'Approval threshold',
    user: 'Account',
};

const DOCUMENT_VERBS = { create: 'added', update: 'changed', delete: 'deleted', view: 'viewed' };

function getEntityLabel(entity) {
    return ENTITY_LABELS[entity] ?? toWords(entity);
}

function describeSide(entry, side) {
    return entry.changes
        .filter((change) => change[side] !== null)
        .map((change) => `${change.label}: ${change[side]}`)
        .join('\n');
}

const EXPORT_COLUMNS = [
    { heading: 'Entry', getValue: (entry) => entry.sequence },
    { heading: 'Date', getValue: (entry) => toCompanyDate(entry.at) },
    { heading: 'Time', getValue: (entry) => toCompanyTime(entry.at) },
    { heading: 'Who', getValue: (entry) => entry.actorName },
    { heading: 'What', getValue: (entry) => entry.summary },
    { heading: 'Reason', getValue: (entry) => entry.note },
    { heading: 'Before', getValue: (entry) => describeSide(entry, 'before') },
    { heading: 'After', getValue: (entry) => describeSide(entry, 'after') },
];

/** Decrypts the restricted entries that an area's `filterRestrictedEntries` lets the actor read. */
async function openRestrictedEntries(context, entries) {
    const area = context.areas.find(({ filterRestrictedEntries }) => filterRestrictedEntries);
    const encrypted = entries.filter(({ ciphertext }) => ciphertext);
    if (!area || !context.actor.isCommitteeMember || encrypted.length === 0) {
        return entries;
    }
    const readable = await area.filterRestrictedEntries(
        context,
        encrypted.map((entry) => ({
            ...entry,
            ...context.keyring.decryptJson('cases', Buffer.from(entry.ciphertext, 'base64')),
        })),
    );
    return entries.map(
        (entry) => readable.find(({ sequence }) => sequence === entry.sequence) ?? entry,
    );
}

function parseEntry({ body, ...columns }) {
    return {
        ...JSON.parse(body),
        ...columns,
        isRestricted: columns.entity === RESTRICTED,
        isErased: body === null,
    };
}

function getSummary({ summary, isErased, entity }) {
    if (isErased) {
        return `acted on a record whose details were erased (${getEntityLabel(entity)})`;
    }
    return summary ?? RESTRICTED;
}

/** An appraisal's entries hold its drafts, which its subject may not read in any role. */
function isLimitedToTeamFields(context, { entity, employeeId }) {
    return (
        isManager(context) || (entity === 'appraisal' && employeeId === context.actor.employeeId)
    );
}

function redactDocumentDetails(entry) {
    if (entry.entity !== 'document') {
        return entry;
    }
    const subject = entry.employeeId ? 'an employee’s document' : 'a company document';
    const summary = `${DOCUMENT_VERBS[entry.action]} ${subject}`;
    return { ...entry, summary, before: null, after: null };
}

async function presentEntries(context, fullEntries) {
    const entries = canReadDocumentDetails(context)
        ? fullEntries
        : fullEntries.map(redactDocumentDetails);
    const namesById = await loadNames(context, [...new Set(collectIds(entries))]);
    return entries.map((entry) => {
        const [before, after] = [entry.before ?? null, entry.after ?? null].map((values) =>
            values && isLimitedToTeamFields(context, entry)
                ? pickFields(values, entry.teamFields)
                : values,
        );
        const {
            sequence,
            at,
            actorId,
            action,
            entity,
            entityId,
            employeeId,
            isRestricted,
            isErased,
        } = entry;
        return {
            id: String(sequence),
            sequence,
            at,
            actorId,
            actorName: namesById.get(actorId) ?? ACTOR_KIND_NAMES[entry.actorKind] ?? null,
            action,
            entity,
            entityId,
            employeeId,
            employeeName: namesById.get(employeeId) ?? null,
            summary: getSummary(entry),
            note: entry.note ?? null,
            before,
            after,
            changes: describeChanges({ before, after, note: entry.note }, namesById),
            isRestricted,
            isErased,
        };
    });
}

export async function listEntries(context, { limit, cursor, ...filters }) {
    const page = await fetchPage(
        selectEntries(context, filters),
        { limit, cursor },
        ['sequence'],
        'desc',
    );
    const entries = await openRestrictedEntries(context, page.items.map(parseEntry));
    return { ...page, items: await presentEntries(context, entries) };
}

export async function listEntities(context) {
    const entities = await listLoggedEntities(context);
    return {
        items: entities
            .map((entity) => ({ value: entity, label: getEntityLabel(entity) }))
            .sort((first, second) => first.label.localeCompare(second.label)),
        nextCursor: null,
    };
}

async function* readEntryBatches(context, filters) {
    for await (const rows of fetchInBatches(selectEntries(context, filters), ['sequence'])) {
        yield presentEntries(context, rows.map(parseEntry));
    }
}

/** A file can be passed on, so restricted entries stay closed in it even for a committee member. */
export function exportEntries(context, filters) {
    recordAudit(context, {
        action: 'export',
        entity: 'auditLog',
        entityId: context.companyId,
        summary: 'exported the audit log',
        after: pickFields(filters, ['from', 'to', 'actorId', 'employeeId']),
    });
    return createCsvResponse(`audit-log-${context.today}.csv`, {
        columns: EXPORT_COLUMNS,
        rowBatches: readEntryBatches(context, filters),
    });
}
