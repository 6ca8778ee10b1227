import { verifyAuditChain } from '#platform/audit/verify.js';
import { createContext, OPERATOR_ACTOR } from '#platform/context.js';
import { FieldError } from '#platform/errors.js';

/** Returns `{ isIntact: true, entryCount, checkpoint }`, or the first broken `sequence` and its `problem`. */
export async function verifyCompanyLog(context, checkpoint) {
    if (checkpoint && checkpoint.companyId !== context.companyId) {
        throw new FieldError({ checkpoint: 'This checkpoint is from another company’s log' });
    }
    const result = await verifyAuditChain(context, checkpoint);
    if (!result.isIntact) {
        return result;
    }
    const { sequence, mac } = result.checkpoint;
    return {
        isIntact: true,
        entryCount: sequence,
        checkpoint: `${context.companyId}:${sequence}:${mac}`,
    };
}

/** Returns a line of report for each company. Throws that report if any log is broken. */
export async function verifyAllLogs(services, checkpoints) {
    const companies = await services.db('companies').orderBy('id');
    const failures = checkpoints
        .filter(({ companyId }) => !companies.some(({ id }) => id === companyId))
        .map(({ companyId }) => `Company ${companyId} has a checkpoint but is missing`);
    const successes = [];
    for (const company of companies) {
        const context = createContext(services, { company, actor: OPERATOR_ACTOR });
        const checkpoint = checkpoints.findLast(({ companyId }) => companyId === company.id);
        const result = await verifyCompanyLog(context, checkpoint);
        if (result.isIntact) {
            successes.push(
                `${company.name}: ${result.entryCount} entries intact. Checkpoint: ${result.checkpoint}`,
            );
        } else {
            failures.push(
                `${company.name} (${company.id}): entry ${result.sequence} ${result.problem}`,
            );
        }
    }
    if (failures.length > 0) {
        throw new Error([...successes, ...failures].join('\n'));
    }
    return successes;
}
