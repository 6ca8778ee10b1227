import { addStartingRateTables } from './rates.service.js';

export const ratesArea = {
    listeners: { companyCreated: addStartingRateTables },
};
