import { storeFile } from '#areas/files/files.service.js';
import { SYSTEM_ACTOR } from '#platform/context.js';
import { insertCase, updateCase } from './case-access.js';
import { buildNewCase } from './cases.service.js';
import { attachEvidence } from './evidence.service.js';

/**
 * Turns the employee app's `complaint` request into a case. It acts as the system, so that no
 * unencrypted column names the complainant, and returns no id, so that the request's result does not
 * link to the case.
 */
export async function receiveComplaint(employeeContext, { employee, payload, attachment }) {
    const context = { ...employeeContext, actor: SYSTEM_ACTOR };
    const harassmentCase = await insertCase(
        context,
        buildNewCase({
            ...payload,
            filedOn: context.today,
            complainantEmployeeId: employee.id,
            isFromEmployeeApp: true,
        }),
    );
    if (attachment) {
        const { fileKey } = await storeFile(context, attachment);
        const title = 'Sent with the complaint';
        const changes = await attachEvidence(context, harassmentCase, { title, fileKey });
        const audit = { action: 'addEvidence', phrase: 'added evidence to' };
        await updateCase(context, harassmentCase, changes, audit);
    }
}
