import { HR_AND_LEADERS, HR_ONLY } from '@mohar/core/roles.js';
import { financialYearField } from '@mohar/core/schemas/fields.js';
import { taxDeclarationSchema, taxYearSchema } from '@mohar/core/schemas/tax.js';
import { defineRoute } from '#platform/http/route.js';
import { acceptTaxDeclaration, getTaxYear, saveTaxYear } from './tax-years.service.js';

const TAX_YEAR_PATH = {
    path: '/employees/:id/tax-years/:financialYear',
    params: { financialYear: financialYearField },
};

export const taxArea = {
    routes: [
        defineRoute({
            ...TAX_YEAR_PATH,
            method: 'get',
            summary: 'Read an employee’s regime, declarations and tax for a year',
            allow: HR_AND_LEADERS,
            handler: (context, { params }) => getTaxYear(context, params),
        }),
        defineRoute({
            ...TAX_YEAR_PATH,
            method: 'put',
            summary: 'Set an employee’s regime, declarations and earlier pay for a year',
            allow: HR_ONLY,
            body: taxYearSchema,
            handler: (context, { params, body }) => saveTaxYear(context, { ...body, ...params }),
        }),
    ],
    employeeRequests: {
        taxDeclaration: { payload: taxDeclarationSchema, handle: acceptTaxDeclaration },
    },
};
