// Answers the rows that the employee app adds to employee_app.requests. An area declares each kind:
//   employeeRequests: { leave: { payload: zodSchema, handle(context, request) => recordId } }
// where `request` is `{ employee, payload, attachment }` and the context's actor is the employee.
import { setTimeout as delay } from 'node:timers/promises';
import { loadContext, runInTransaction } from '#platform/context.js';
import { RuleError } from '#platform/errors.js';
import { isTemporaryFailure, translateError } from '#platform/translate-error.js';
import { parseInput } from '#platform/validation.js';

const POLL_INTERVAL_MS = 200;

async function handleEmployeeRequest(services, row) {
    const kinds = new Map(
        services.areas.flatMap((area) => Object.entries(area.employeeRequests ?? {})),
    );
    const kind = kinds.get(row.kind);
    if (!kind) {
        throw new RuleError('unknown_kind', 'This kind of request isn’t supported');
    }
    const employee = await services
        .db('employees')
        .where({ id: row.employeeId })
        .whereNot({ status: 'draft' })
        .first();
    if (!employee) {
        throw new RuleError('unknown_employee', 'We couldn’t find your employee record');
    }
    const payload = parseInput(kind.payload, row.payload ?? {});
    const actor = { kind: 'employee', id: employee.id };
    const employeeContext = await loadContext(services, { companyId: employee.companyId, actor });
    return runInTransaction(employeeContext, (context) =>
        kind.handle(context, { employee, payload, attachment: row.attachment }),
    );
}

async function getRequestResult(services, row) {
    try {
        return { status: 'accepted', recordId: await handleEmployeeRequest(services, row) };
    } catch (error) {
        if (isTemporaryFailure(error)) {
            throw error;
        }
        const apiError = translateError(services.areas, error);
        if (!apiError) {
            services.logger.error({ error }, 'employee request failed');
        }
        return {
            status: 'refused',
            message: apiError?.message ?? 'Something went wrong. Please send it again.',
        };
    }
}

/** The row lock and the single transaction make the answer happen once. Returns false when idle. */
function answerNextRequest(services) {
    return services.db.transaction(async (db) => {
        const row = await db('employeeApp.requests')
            .where({ status: 'pending' })
            .orderBy('position')
            .forUpdate()
            .skipLocked()
            .first();
        if (!row) {
            return false;
        }
        const result = await getRequestResult({ ...services, db }, row);
        await db('employeeApp.requests')
            .where({ key: row.key })
            .update({ ...result, payload: null, attachment: null });
        return true;
    });
}

/** Returns a function that stops the intake after the current request. */
export function startRequestIntake(services) {
    let isStopped = false;

    async function pollRequests() {
        while (!isStopped) {
            const hasAnswered = await answerNextRequest(services).catch((error) => {
                services.logger.error({ error }, 'employee request intake failed');
                return false;
            });
            if (!hasAnswered) {
                await delay(POLL_INTERVAL_MS);
            }
        }
    }

    const polling = pollRequests();
    return function stopRequestIntake() {
        isStopped = true;
        return polling;
    };
}
