import pLimit from 'p-limit';

// One request must not take the whole connection pool.
const MAX_CONCURRENT_SUMMARIES = 3;

/**
 * Merges every area's `getHomeSummary(context)`, which returns `{ <areaKey>: { ... } }` with only
 * what the actor may see, or nothing. An external committee member gets no summaries.
 */
export async function getHome(context) {
    const areas = context.actor.role === 'external' ? [] : context.areas;
    const limitSummaries = pLimit(MAX_CONCURRENT_SUMMARIES);
    const summaries = await Promise.all(
        areas.map((area) => limitSummaries(() => area.getHomeSummary?.(context))),
    );
    return Object.assign({ today: context.today }, ...summaries);
}
