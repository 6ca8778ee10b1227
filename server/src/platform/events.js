/**
 * Calls each area's `listeners[name](context, payload)` in turn, inside the caller's transaction.
 * It lets an area react to another without an import cycle.
 *
 *   companyCreated
 *   workWeekChanged    the company's or an office's
 *   holidaysChanged    { dates }: holidays added, moved or deleted
 *   officeChanged      { officeId }
 *   employeesChanged   { employeeIds }: added, edited, activated, exited or rehired
 *   leaveDaysChanged   { employeeIds, from, to }: leave approved, cancelled or recounted
 *   payrollRunLocked   { run }
 *   employeeErased     { employeeId }: remove the personal data that the law lets go
 *   userErased         { name }: remove the name from stored text
 */
export async function emitEvent(context, name, payload) {
    for (const area of context.areas) {
        await area.listeners?.[name]?.(context, payload);
    }
}
