// Answers the rows that the employee app adds to employee_app.requests. An area declares each kind:
//   employeeRequests: { leave: { payload: zodSchema, handle(context, request) => recordId } }
// where `request` is `{ employee, payload, attachment }` and the context's actor is the employee.
// `handle` returns an id only if the sender cannot know it. Other requests get an opaque id, so that
// a complaint is not the only one whose id matches no record.
//
// A kind that arrives in bulk declares `handleBatch(context, requests)` in place of `handle`. It
// receives requests of one company, each with its `actor` for the audit entry, and returns a record
// id or an ApiError for each. A kind with `isConfidential` is refused only with messages that
// other kinds also get.
import { setTimeout as delay } from 'node:timers/promises';
import { indexBy } from '@mohar/core/collections.js';
import { loadContext, runInTransaction } from '#platform/context.js';
import { createId } from '#platform/database/records.js';
import { RuleError } from '#platform/errors.js';
import { isTemporaryFailure, translateError } from '#platform/translate-error.js';
import { parseInput } from '#platform/validation.js';
import { claimBatch, claimNextRequest, excludeCompaniesOf, saveResults } from './intake.queries.js';

const POLL_INTERVAL_MS = 200;
const MAX_PAUSE_MS = 1_000;
// A company whose locks are held for longer, as by an import, must not delay the other companies.
const LOCK_TIMEOUT_MS = 500;
const LOCK_TIMEOUT_SQL_STATE = '55P03';
const BUSY_COMPANY_PAUSE_MS = 1_000;
const DEFECT_MESSAGE = 'Something went wrong. Please send it again.';
const INCOMPLETE_MESSAGE =
    'A detail is missing, too long or not valid. Check the request and send it again.';

function isMissingOrTooLong({ code, origin }) {
    return code === 'invalid_type' || (origin === 'string' && code !== 'invalid_format');
}

/** The faults that a complaint can have get one message, whatever the kind. */
function parsePayload(schema, payload) {
    if (schema.safeParse(payload).error?.issues.some(isMissingOrTooLong)) {
        throw new RuleError('incomplete', INCOMPLETE_MESSAGE);
    }
    return parseInput(schema, payload);
}

async function readRequests(db, kind, rows) {
    if (!kind) {
        throw new RuleError('unknown_kind', 'This kind of request isn’t supported');
    }
    const employees = await db('employees')
        .whereRaw('id = any(?)', [rows.map((row) => row.employeeId)])
        .whereNot({ status: 'draft' });
    const employeesById = indexBy(employees, (employee) => employee.id);
    return rows.map(({ employeeId, payload, attachment }) => {
        if (!employeesById.has(employeeId)) {
            throw new RuleError('unknown_employee', 'We couldn’t find your employee record');
        }
        return {
            employee: employeesById.get(employeeId),
            actor: { kind: 'employee', id: employeeId },
            payload: parsePayload(kind.payload, payload),
            attachment,
        };
    });
}

/** `outcome` is an error, a record id or nothing. */
function toResult(services, kind, { key }, outcome) {
    if (!(outcome instanceof Error)) {
        return { key, status: 'accepted', recordId: outcome ?? createId() };
    }
    const apiError = translateError(services.areas, outcome);
    if (!apiError) {
        services.logger.error({ error: outcome }, 'employee request failed');
        return { key, status: 'refused', message: DEFECT_MESSAGE };
    }
    const revealsKind = apiError.status === 422 && apiError.code !== 'unknown_employee';
    const message = kind?.isConfidential && revealsKind ? INCOMPLETE_MESSAGE : apiError.message;
    return { key, status: 'refused', message };
}

async function applyRequests(services, kind, rows) {
    const requests = await readRequests(services.db, kind, rows);
    const [{ employee, actor }] = requests;
    const employeeContext = await loadContext(services, { companyId: employee.companyId, actor });
    await runInTransaction(employeeContext, async (context) => {
        const outcomes = kind.handleBatch
            ? await kind.handleBatch(context, requests)
            : [await kind.handle(context, requests[0])];
        await saveResults(
            context.db,
            rows.map((row, index) => toResult(services, kind, row, outcomes[index])),
        );
    });
}

async function answerRequests(services, kind, rows) {
    try {
        await applyRequests(services, kind, rows);
    } catch (error) {
        if (isTemporaryFailure(error)) {
            throw error;
        }
        if (rows.length === 1) {
            await saveResults(services.db, [toResult(services, kind, rows[0], error)]);
        } else {
            // Halving isolates the row at fault. The other half stays pending.
            await answerRequests(services, kind, rows.slice(0, Math.floor(rows.length / 2)));
        }
    }
}

/** The row locks and the single transaction make each answer happen once. Returns false when idle. */
function answerNextRequests(services, kinds, queue) {
    queue.pauses = queue.pauses.filter(({ endsAt }) => endsAt > performance.now());
    const pausedEmployeeIds = queue.pauses.map(({ employeeId }) => employeeId);
    return services.db.transaction(async (db) => {
        const first = await claimNextRequest(db, (query) =>
            query.modify(queue.limitToQueue).modify(excludeCompaniesOf, pausedEmployeeIds),
        );
        if (!first) {
            return false;
        }
        const kind = kinds.get(first.kind);
        const rows = first.kind === queue.batchKind ? await claimBatch(db, first) : [first];
        await db.raw(`set local lock_timeout = ${LOCK_TIMEOUT_MS}`);
        await answerRequests({ ...services, db }, kind, rows).catch((error) => {
            if (error.code !== LOCK_TIMEOUT_SQL_STATE) {
                throw error;
            }
            const endsAt = performance.now() + BUSY_COMPANY_PAUSE_MS;
            queue.pauses.push({ employeeId: first.employeeId, endsAt });
        });
        return true;
    });
}

/** Each batched kind has its own queue, so that its backlog does not delay the other kinds. */
function listQueues(kinds) {
    const batchKinds = [...kinds.keys()].filter((name) => kinds.get(name).handleBatch);
    return [
        { limitToQueue: (query) => query.whereNotIn('kind', batchKinds) },
        ...batchKinds.map((batchKind) => ({
            batchKind,
            limitToQueue: (query) => query.where({ kind: batchKind }),
        })),
    ].map((queue) => ({ ...queue, pauses: [] }));
}

/** Returns a function that stops the intake after the current requests. */
export function startRequestIntake(services) {
    const kinds = new Map(
        services.areas.flatMap((area) => Object.entries(area.employeeRequests ?? {})),
    );
    let isStopped = false;

    async function pollQueue(queue) {
        while (!isStopped) {
            const startedAt = performance.now();
            const hasAnswered = await answerNextRequests(services, kinds, queue).catch((error) => {
                services.logger.error({ error }, 'employee request intake failed');
                return false;
            });
            if (!hasAnswered) {
                await delay(POLL_INTERVAL_MS);
            } else if (queue.batchKind) {
                // Pausing for as long as the batch took leaves half of the time to users' requests.
                await delay(Math.min(performance.now() - startedAt, MAX_PAUSE_MS));
            }
        }
    }

    const polling = Promise.all(listQueues(kinds).map(pollQueue));
    return function stopRequestIntake() {
        isStopped = true;
        return polling;
    };
}
