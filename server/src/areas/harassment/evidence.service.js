import { attachFile, storeFile } from '#areas/files/files.service.js';
import { CASE_RECORD_TYPE, getAccessibleCase, recordCaseAudit } from './case-access.js';
import { appendItem, defineCaseStep } from './case-steps.service.js';
import { recordOpening } from './openings.service.js';

/** Unlike POST /files, this leaves only a restricted log entry. */
export async function uploadEvidence(context, caseId, bytes) {
    const harassmentCase = await getAccessibleCase(context, caseId);
    recordCaseAudit(context, harassmentCase, { action: 'upload', phrase: 'uploaded a file for' });
    return storeFile(context, bytes);
}

/** Attaches the actor's upload to the case, and returns the case's changed fields. */
export async function attachEvidence(context, harassmentCase, { title, fileKey }) {
    const { mime } = await attachFile(context, fileKey, {
        recordType: CASE_RECORD_TYPE,
        recordId: harassmentCase.id,
    });
    const item = { title, fileKey, mime, date: context.today, addedByName: context.actor.name };
    return { evidence: appendItem(harassmentCase.evidence, item) };
}

export const addEvidence = defineCaseStep('addEvidence', 'added evidence to', attachEvidence);

export async function authorizeEvidenceRead(context, caseId) {
    const harassmentCase = await getAccessibleCase(context, caseId);
    await recordOpening(context, harassmentCase);
    return { summary: `viewed evidence in case ${harassmentCase.number}`, isRestricted: true };
}
