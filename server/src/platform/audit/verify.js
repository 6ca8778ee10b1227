import { selectFrom } from '../database/queries.js';
import { CHAIN_KEY_PURPOSE, hashDetails, serializeLink } from './chain.js';

const BATCH_SIZE = 2_000;

/** The action of an entry whose details list, as `erasedSequences`, the entries that it erased. */
export const ERASE_ACTION = 'erase';

async function* readEntries(context) {
    let lastSequence = 0;
    let batch;
    do {
        batch = await selectFrom(context, 'auditEntries')
            .joinRaw('left join audit_details using (company_id, sequence)')
            .where('sequence', '>', lastSequence)
            .orderBy('sequence')
            .limit(BATCH_SIZE);
        yield* batch;
        lastSequence = batch.at(-1)?.sequence;
    } while (batch.length === BATCH_SIZE);
}

function findProblem(context, entry, previous) {
    if (entry.sequence !== previous.sequence + 1) {
        return 'is missing';
    }
    if (!context.keyring.keyIds.some((keyId) => entry.mac.startsWith(keyId))) {
        return 'was edited, or signed with a key that this server lacks';
    }
    const link = serializeLink(context.companyId, entry, previous.mac);
    if (!context.keyring.verifySignature(CHAIN_KEY_PURPOSE, link, entry.mac)) {
        return 'was edited or moved';
    }
    const isErased = entry.body === null;
    return isErased || hashDetails(entry) === entry.detailsHash ? null : 'has edited details';
}

/** Keeps in `sequences` the entries without details that no erasure has accounted for so far. */
function trackMissingDetails(sequences, entry) {
    if (entry.body === null) {
        sequences.add(entry.sequence);
    } else if (entry.action === ERASE_ACTION) {
        JSON.parse(entry.body).erasedSequences?.forEach((sequence) => sequences.delete(sequence));
    }
}

/**
 * Checks the company's chain. `checkpoint` ({ sequence, mac }) from an earlier check also detects
 * entries removed from the end. Returns `{ isIntact: true, checkpoint }` or
 * `{ isIntact: false, sequence, problem }` for the first broken entry.
 */
export async function verifyAuditChain(context, checkpoint) {
    const head = await selectFrom(context, 'auditHeads').first();
    const sequencesMissingDetails = new Set();
    let previous = { sequence: 0, mac: '' };
    for await (const entry of readEntries(context)) {
        const problem = findProblem(context, entry, previous);
        if (problem) {
            return { isIntact: false, sequence: previous.sequence + 1, problem };
        }
        if (entry.sequence === checkpoint?.sequence && entry.mac !== checkpoint.mac) {
            return {
                isIntact: false,
                sequence: entry.sequence,
                problem: 'differs from the checkpoint',
            };
        }
        trackMissingDetails(sequencesMissingDetails, entry);
        previous = entry;
    }
    const [firstMissingDetails] = sequencesMissingDetails;
    if (firstMissingDetails) {
        return { isIntact: false, sequence: firstMissingDetails, problem: 'has lost its details' };
    }
    if (previous.sequence < Math.max(head?.sequence ?? 1, checkpoint?.sequence ?? 0)) {
        return { isIntact: false, sequence: previous.sequence + 1, problem: 'is missing' };
    }
    return { isIntact: true, checkpoint: { sequence: previous.sequence, mac: previous.mac } };
}
