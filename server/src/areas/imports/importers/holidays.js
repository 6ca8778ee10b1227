import { formatWeekdayFullDate } from '@mohar/core/format.js';
import { quoteCell } from '@mohar/core/imports/cell-text.js';
import { addHolidays, editHoliday } from '#areas/calendar/holidays.service.js';
import { selectFrom } from '#platform/database/queries.js';
import { FieldError } from '#platform/errors.js';
import { loadNamedRecords, toNameKey } from './organisation.js';

const EVERY_OFFICE = /^(all|every)( (offices?|locations?|branches))?$|^(all|pan)[ -]india$/i;
const OPTIONAL_CATEGORY = /^(optional|restricted|float(er|ing)|rh)\b/i;

export async function createHolidayImporter(context, run) {
    const officesByName = await loadNamedRecords(context, 'offices');
    const holidays = await selectFrom(context, 'holidays');
    const toOfficeKey = (name = '') => (EVERY_OFFICE.test(name) ? '' : toNameKey(name));

    function planRow({ date, name, office: officeName, category }) {
        if (OPTIONAL_CATEGORY.test(category)) {
            run.notes.add('Left out: optional and restricted holidays, which stay working days.');
            return null;
        }
        const office = officesByName.get(toOfficeKey(officeName));
        if (toOfficeKey(officeName) && !office) {
            throw new FieldError({
                office: `No office is called ${quoteCell(officeName)}. Add it in Settings, or leave this blank for every office.`,
            });
        }
        const officeId = office?.id ?? null;
        const before = holidays.find(
            (holiday) => holiday.date === date && holiday.officeId === officeId,
        );
        return {
            title: name,
            getDescription: () =>
                `${formatWeekdayFullDate(date)} · ${office?.name ?? 'Every office'}`,
            before,
            after: { date, name, officeId },
        };
    }

    return {
        getKey: ({ date, office, category }) => [
            OPTIONAL_CATEGORY.test(category) ? undefined : date,
            toOfficeKey(office),
        ],
        keyField: 'date',
        keyLabel: 'date and office',
        loadPlanner: () => planRow,
        async savePlans(plans) {
            const newHolidays = plans.filter(({ before }) => !before).map(({ after }) => after);
            if (newHolidays.length > 0) {
                await addHolidays(context, newHolidays);
            }
            for (const { before, after } of plans.filter((plan) => plan.before)) {
                await editHoliday(context, {
                    id: before.id,
                    version: before.version,
                    name: after.name,
                });
            }
        },
    };
}
