import { COMPLIANCE_RULES } from './compliance.js';
import { DATA_QUALITY_RULES } from './data-quality.js';

/**
 * A rule has an `id`, a `title` and one of:
 *   listFindings(context)             returns `[{ recordRef, subject, message, link, employeeId? }]`
 *   checkEmployee(employee, context)  returns a message for an active employee who breaks the
 *                                     rule; `focusField` then names the form field that mends it
 * A `link` is `{ screen, params?, label? }`.
 * A finding keeps its identity across runs through its `recordRef`.
 */
export const RULES_BY_KIND = { dataQuality: DATA_QUALITY_RULES, compliance: COMPLIANCE_RULES };

export function getRuleTitle(ruleId) {
    return [...DATA_QUALITY_RULES, ...COMPLIANCE_RULES].find(({ id }) => id === ruleId)?.title;
}
