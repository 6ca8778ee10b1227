export { refuseRollback as down } from './shared/helpers.js';

// Leaders read findings, so a finding must not hold the title of an HR-only document.
export function up(knex) {
    return knex.raw(`
        update audit_findings findings
        set subject = coalesce(
            (select name from employees
             where (company_id, id) = (findings.company_id, findings.employee_id)),
            'Company'
        )
        where rule_id = 'expiredDocument';
    `);
}
