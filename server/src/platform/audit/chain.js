// Each company's log is a chain of HMACs. An entry's MAC covers its columns, the previous MAC and a
// salted hash of its details, so the details can be erased without breaking the chain.
import { hash, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { forEachYielding } from '../chunks.js';
import { insertRows, selectFrom } from '../database/queries.js';
import { readPendingEntries } from './pending-entries.js';

export const CHAIN_KEY_PURPOSE = 'audit-chain';
const ENTRIES_PER_CHUNK = 250;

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

/** Yields the rows that link the pending entries after `head` ({ sequence, mac }), in chunks. */
async function* linkEntries(context, head) {
    let { sequence, mac } = head;
    const at = context.now.toISOString();
    for (const entries of readPendingEntries(context, ENTRIES_PER_CHUNK)) {
        const entryRows = [];
        const detailRows = [];
        await forEachYielding(entries, (entry) => {
            sequence += 1;
            const { columns, details } = splitEntry(context, entry);
            const detailRow = { sequence, salt: randomUUID(), body: JSON.stringify(details) };
            const row = { sequence, at, detailsHash: hashDetails(detailRow), ...columns };
            mac = context.keyring.signText(
                CHAIN_KEY_PURPOSE,
                serializeLink(context.companyId, row, mac),
            );
            entryRows.push({ mac, ...row });
            detailRows.push(detailRow);
        });
        yield { entryRows, detailRows, head: { sequence, mac } };
    }
}

/** Appends `context.auditEntries`. `context.db` must be a transaction that is about to commit. */
export async function appendAuditEntries(context) {
    if (context.auditEntries.length === 0) {
        return;
    }
    let head = await selectFrom(context, 'auditHeads').forUpdate().first();
    // The stream reads ahead, so one chunk is signed while PostgreSQL stores the previous one.
    for await (const chunk of Readable.from(linkEntries(context, head))) {
        await insertRows(context, 'auditDetails', chunk.detailRows);
        await insertRows(context, 'auditEntries', chunk.entryRows);
        head = chunk.head;
    }
    await selectFrom(context, 'auditHeads').update(head);
}
