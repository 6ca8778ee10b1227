/**
 * Merges every area's `getHomeSummary(context)`, which returns `{ <areaKey>: { ... } }` with only
 * what the actor may see, or nothing. An external committee member gets no summaries.
 */
export async function getHome(context) {
    const areas = context.actor.role === 'external' ? [] : context.areas;
    const summaries = await Promise.all(areas.map((area) => area.getHomeSummary?.(context)));
    return Object.assign({ today: context.today }, ...summaries);
}
