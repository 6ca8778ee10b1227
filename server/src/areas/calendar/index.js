import { holidayRoutes } from './holidays.routes.js';

export const calendarArea = {
    routes: holidayRoutes,
    constraintErrors: {
        holidays_date_unique: { date: 'This date is already a holiday' },
        holidays_office_exists: { officeId: 'Choose an office from the list' },
    },
};
