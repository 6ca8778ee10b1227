// Each company's log is a chain of HMACs. An entry's MAC covers its columns, the previous MAC and a
// salted hash of its details, so the details can be erased without breaking the chain.
import { hash, randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { insertRows, selectFrom } from '../database/queries.js';
import { readPendingEntries } from './pending-entries.js';

export const CHAIN_KEY_PURPOSE = 'audit-chain';
// An import appends an entry for each row, and must let other requests run meanwhile.
const ENTRIES_PER_CHUNK = 200;

export function hashDetails({ salt, body }) {
    return hash('sha256', salt + body);
}

export function serializeLink(companyId, entry, previousMac) {
    return JSON.stringify([
        previousMac,
        companyId,
        entry.sequence,
        entry.at,
        entry.actorKind,
        entry.actorId,
        entry.action,
        entry.entity,
        entry.entityId,
        entry.employeeId,
        entry.isTeamVisible,
        entry.detailsHash,
    ]);
}

function splitEntry(context, { actor = context.actor, ...entry }) {
    const { action, entity, entityId, employeeId = null, isRestricted, ...details } = entry;
    const columns = {
        actorKind: actor.kind,
        actorId: actor.id,
        action,
        entity,
        entityId: String(entityId),
        employeeId,
        isTeamVisible: Boolean(details.teamFields),
    };
    if (!isRestricted) {
        return { columns, details };
    }
    const ciphertext = context.keyring.encryptJson('cases', { ...columns, ...details });
    return {
        columns: {
            actorKind: 'restricted',
            actorId: null,
            action: 'restricted',
            entity: 'restricted',
            entityId: null,
            employeeId: null,
            isTeamVisible: false,
        },
        details: { ciphertext: ciphertext.toString('base64') },
    };
}

/** Returns the rows that link `entries` after `head` ({ sequence, mac }), and the new head. */
async function linkEntries(context, head, entries) {
    await yieldToEventLoop();
    let { sequence, mac } = head;
    const at = context.now.toISOString();
    const entryRows = [];
    const detailRows = [];
    for (const entry of entries) {
        sequence += 1;
        const { columns, details } = splitEntry(context, entry);
        const detailRow = { sequence, salt: randomUUID(), body: JSON.stringify(details) };
        const row = { ...columns, sequence, at, detailsHash: hashDetails(detailRow) };
        mac = context.keyring.signText(
            CHAIN_KEY_PURPOSE,
            serializeLink(context.companyId, row, mac),
        );
        entryRows.push({ ...row, mac });
        detailRows.push(detailRow);
    }
    return { entryRows, detailRows, head: { sequence, mac } };
}

/** Appends `context.auditEntries`. `context.db` must be a transaction that is about to commit. */
export async function appendAuditEntries(context) {
    if (context.auditEntries.length === 0) {
        return;
    }
    let head = await selectFrom(context, 'auditHeads').forUpdate().first();
    let detailRows = [];
    for (const entries of readPendingEntries(context, ENTRIES_PER_CHUNK)) {
        // These entries are signed while PostgreSQL stores the details of the previous ones.
        const [, links] = await Promise.all([
            insertRows(context, 'auditDetails', detailRows),
            linkEntries(context, head, entries),
        ]);
        await insertRows(context, 'auditEntries', links.entryRows);
        ({ head, detailRows } = links);
    }
    await insertRows(context, 'auditDetails', detailRows);
    await selectFrom(context, 'auditHeads').update(head);
}
