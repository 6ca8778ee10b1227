import { shiftMonth, toMonth } from '@mohar/core/dates.js';
import { useServerData } from '../../../hooks/useServerData.js';
import { useToday } from '../../../hooks/useToday.js';
import { queryHome } from '../../../services/home.service.js';

const FUTURE_MONTH_COUNT = 35;

/** Returns MonthField's range for the months whose pay can still change. */
export function useOpenMonths() {
    const currentMonth = toMonth(useToday());
    const { run, nextMonth = currentMonth } = useServerData(queryHome()).data?.payroll ?? {};
    const firstMonth = ['draft', 'computed'].includes(run?.status) ? run.month : nextMonth;
    return { firstMonth, lastMonth: shiftMonth(firstMonth, FUTURE_MONTH_COUNT) };
}
