import { rateRoutes } from './rates.routes.js';
import { addStartingRateTables } from './rates.service.js';

export const ratesArea = {
    routes: rateRoutes,
    listeners: { companyCreated: addStartingRateTables },
    constraintErrors: {
        rate_tables_date_unique: {
            effectiveFrom: 'A table of this kind already starts on this date',
        },
    },
};
