/**
 * Returns the SQL of a table of counts that triggers keep equal to a GROUP BY over `source`, so that
 * reading a total costs one row for each group instead of one for each employee.
 *
 * @param {object} options.keys SQL type by column of `source`; `company_id` is always a key
 * @param {object} options.counts by column, the boolean or integer expression that is summed
 * @param {string} [options.join] a lateral join that turns a row of `source` into several
 */
export function createCounterTable({ table, source, keys, counts, join = '' }) {
    const keyList = ['company_id', ...Object.keys(keys)].join(', ');
    const keyColumns = Object.entries(keys).map(([name, type]) => `${name} ${type}`);
    const joinCounts = (toSql, separator = ', ') => Object.keys(counts).map(toSql).join(separator);

    function selectDeltas(rows, sign) {
        const deltas = joinCounts((name) => `${sign} * (${counts[name]})::integer as ${name}`);
        return `select ${keyList}, ${deltas} from ${rows} ${join}`;
    }

    // Groups are locked in key order, so concurrent statements cannot deadlock.
    function applyDeltas(deltas) {
        return `
            insert into ${table}
            select ${keyList}, ${joinCounts((name) => `coalesce(sum(${name}), 0)`)}
            from (${deltas}) deltas
            group by ${keyList}
            having ${joinCounts((name) => `sum(${name}) <> 0`, ' or ')}
            order by ${keyList}
            on conflict (${keyList}) do update
            set ${joinCounts((name) => `${name} = ${table}.${name} + excluded.${name}`)};`;
    }

    function createTrigger(event, transitionTables, deltas) {
        return `
            create function ${table}_on_${event}() returns trigger language plpgsql as $$
            begin
                ${applyDeltas(deltas)}
                return null;
            end $$;
            create trigger ${table}_on_${event} after ${event} on ${source}
                referencing ${transitionTables}
                for each statement execute function ${table}_on_${event}();`;
    }

    const added = selectDeltas('new_rows', 1);
    const removed = selectDeltas('old_rows', -1);
    return `
        create table ${table} (
            company_id uuid not null,
            ${keyColumns.join(', ')},
            ${joinCounts((name) => `${name} integer not null`)},
            unique nulls not distinct (${keyList})
        );
        ${applyDeltas(selectDeltas(source, 1))}
        ${createTrigger('insert', 'new table as new_rows', added)}
        ${createTrigger('delete', 'old table as old_rows', removed)}
        ${createTrigger(
            'update',
            'new table as new_rows old table as old_rows',
            `${added} union all ${removed}`,
        )}`;
}
