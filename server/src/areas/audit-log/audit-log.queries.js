import { shiftDate, toInstant } from '@mohar/core/dates.js';
import { isManager, limitToDepartment } from '#platform/access.js';
import { selectFrom, whereContains, whereDefined } from '#platform/database/queries.js';

export const RESTRICTED = 'restricted';

/** A document's title can be as private as its content, and an entry outlives its sharing. */
export function canReadDocumentDetails(context) {
    return context.actor.role === 'hr';
}

/** A manager does not manage themselves, so their own reviews and plans stay out of their view. */
function limitToTeam(query, context) {
    const teamIds = selectFrom(context, 'employees')
        .modify(limitToDepartment, context)
        .select('id');
    query
        .where({ isTeamVisible: true })
        .whereIn('employeeId', teamIds)
        .where((visible) =>
            visible
                .whereNot({ employeeId: context.actor.employeeId })
                .orWhere({ entity: 'employee' }),
        );
}

export function selectEntries(context, { q, from, to, includePunches, ...columnFilters }) {
    const query = selectFrom(context, 'auditEntries')
        .joinRaw('left join audit_details using (company_id, sequence)')
        .select(
            'sequence',
            'at',
            'actorKind',
            'actorId',
            'action',
            'entity',
            'entityId',
            'employeeId',
            'body',
        )
        .modify(whereDefined, columnFilters)
        .modify(whereContains, [context.db.raw("body::json ->> 'summary'")], q);
    // A restricted entry shows only its time, so no other filter may select it.
    if (Object.keys(columnFilters).length > 0) {
        query.whereNot({ entity: RESTRICTED });
    }
    if (q && !canReadDocumentDetails(context)) {
        query.whereNot({ entity: 'document' });
    }
    if (from) {
        query.where('at', '>=', toInstant(from, '00:00'));
    }
    if (to) {
        query.where('at', '<', toInstant(shiftDate(to, 1), '00:00'));
    }
    if (!includePunches) {
        query.where('action', '<>', 'punch');
    }
    return isManager(context) ? query.modify(limitToTeam, context) : query;
}

/** Returns each kind of record in the log, with one index lookup for each instead of a scan. */
export async function listLoggedEntities(context) {
    const { rows } = await context.db.raw(
        `with recursive entities (entity) as (
            select min(entity) from audit_entries where company_id = :companyId
            union all
            select (
                select min(entity) from audit_entries
                where company_id = :companyId and entity > entities.entity
            )
            from entities where entity is not null
        )
        select entity from entities where entity <> :restricted`,
        { companyId: context.companyId, restricted: RESTRICTED },
    );
    return rows.map(({ entity }) => entity);
}

const NAMED_TABLES = ['users', 'employees', 'departments', 'offices', 'leaveTypes'];

/** Returns a Map from each of `ids` that belongs to a named record to that name. */
export async function loadNames(context, ids) {
    const rows = await context.db.unionAll(
        NAMED_TABLES.map((table) =>
            selectFrom(context, table).whereRaw('id = any(?)', [ids]).select('id', 'name'),
        ),
    );
    return new Map(rows.map(({ id, name }) => [id, name]));
}
