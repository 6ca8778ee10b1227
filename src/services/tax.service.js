import { sendWrite } from './http.js';
import { defineQuery } from './query.js';

const getTaxYearPath = ({ employeeId, financialYear }) =>
    `/employees/${employeeId}/tax-years/${financialYear}`;

export const queryTaxYear = (reference) => defineQuery(getTaxYearPath(reference));
export const getTaxComputationPath = (taxYear) => `${getTaxYearPath(taxYear)}/computation`;

export function editTaxYear(taxYear, changes) {
    const { regime, version } = taxYear;
    return sendWrite('put', getTaxYearPath(taxYear), { regime, ...changes, version });
}
