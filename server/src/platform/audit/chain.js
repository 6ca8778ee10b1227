// Each company's log is a chain of HMACs. An entry's MAC covers its columns, the previous MAC and a
// salted hash of its details, so the details can be erased without breaking the chain.
import { createHash, randomUUID } from 'node:crypto';
import { insertRows, selectFrom } from '../database/queries.js';
import { readPendingEntries } from './pending-entries.js';

export const CHAIN_KEY_PURPOSE = 'audit-chain';
// An import appends an entry for each row, and must let other requests run meanwhile.
const ENTRIES_PER_TURN = 200;

export function hashDetails({ salt, body }) {
    return createHash('sha256').update(salt).update(body).digest('hex');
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

/** Appends `entries` after `head` ({ sequence, mac }), and returns the new head. */
async function appendToChain(context, head, entries) {
    let { sequence, mac } = head;
    const entryRows = [];
    const detailRows = [];
    for (const entry of entries) {
        sequence += 1;
        const { columns, details } = splitEntry(context, entry);
        const detailRow = { sequence, salt: randomUUID(), body: JSON.stringify(details) };
        const row = { ...columns, sequence, at: context.now, detailsHash: hashDetails(detailRow) };
        mac = context.keyring.signText(
            CHAIN_KEY_PURPOSE,
            serializeLink(context.companyId, row, mac),
        );
        entryRows.push({ ...row, mac });
        detailRows.push(detailRow);
    }
    await insertRows(context, 'auditEntries', entryRows);
    await insertRows(context, 'auditDetails', detailRows);
    return { sequence, mac };
}

/** Appends `context.auditEntries`. `context.db` must be a transaction that is about to commit. */
export async function appendAuditEntries(context) {
    if (context.auditEntries.length === 0) {
        return;
    }
    let head = await selectFrom(context, 'auditHeads').forUpdate().first();
    for (const entries of readPendingEntries(context, ENTRIES_PER_TURN)) {
        head = await appendToChain(context, head, entries);
    }
    await selectFrom(context, 'auditHeads').update(head);
}
