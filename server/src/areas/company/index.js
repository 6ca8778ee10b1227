import { newCompanySchema } from '@mohar/core/schemas/company.js';
import { parseInput } from '#platform/validation.js';
import { companyRoutes } from './company.routes.js';
import { createCompany } from './company.service.js';
import { clearDepartedHeads } from './departments.service.js';
import { thresholdRequestRoutes } from './threshold-requests.routes.js';
import { getThresholdSummary } from './threshold-requests.service.js';

const createCompanyCommand = {
    name: 'create-company',
    description: 'create an empty company and its first HR user',
    isAudited: true,
    requiredOptions: {
        '--name <name>': 'the company’s name',
        '--state <code>': 'its state, such as KA',
        '--hr-name <name>': 'the first HR user’s name',
        '--hr-email <email>': 'the first HR user’s e-mail',
    },
    async run(services, values) {
        const { company, hrUser } = await createCompany(
            services,
            parseInput(newCompanySchema, values),
        );
        return [`Created ${company.name} (${company.id}). ${hrUser.email} can sign in.`];
    },
};

export const companyArea = {
    routes: [...companyRoutes, ...thresholdRequestRoutes],
    getHomeSummary: getThresholdSummary,
    listeners: { employeesChanged: clearDepartedHeads, userErased: clearDepartedHeads },
    scheduledTasks: { clearDepartedHeads },
    adminCommands: [createCompanyCommand],
    constraintErrors: {
        departments_name_unique: { name: 'A department with this name already exists' },
        departments_head_exists: { headUserId: 'Choose a person from the list' },
        offices_name_unique: { name: 'An office with this name already exists' },
        offices_point_complete: { lng: 'Give both latitude and longitude, or neither' },
    },
};
