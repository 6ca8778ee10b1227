import { toMonth } from '@mohar/core/dates.js';
import { SCHEME_LABELS, SCHEMES } from '@mohar/core/filings/kinds.js';
import { COMPANY } from '#areas/company/company.service.js';
import { selectFrom } from '#platform/database/queries.js';
import {
    getRecord,
    lockRecord,
    lockRecordAtVersion,
    updateRecord,
} from '#platform/database/records.js';
import { FieldError } from '#platform/errors.js';
import { listPtStates, loadStaffedStates } from './pt-states.queries.js';
import { canOwnFilings } from './schedule.service.js';

const FILING_SETTINGS = {
    table: 'filingSettings',
    name: 'filingSettings',
    describe: () => 'the statutory settings',
    jsonFields: ['ptRegistrations', 'ptDueRules', 'defaultOwnerIds'],
};

export async function assertCanOwnFilings(context, userId, fieldName = 'ownerId') {
    const user = await selectFrom(context, 'users').where({ id: userId }).first();
    if (!canOwnFilings(user)) {
        throw new FieldError({ [fieldName]: 'Choose an active HR admin' });
    }
    return user;
}

/** Returns the row that holds the company's registration numbers. */
export function getRegistrations(context) {
    return getRecord(context, FILING_SETTINGS, context.companyId);
}

export async function getFilingSettings(context) {
    const { ptDueRules, ...settings } = await getRegistrations(context);
    const { enabledSchemes } = await getRecord(context, COMPANY, context.companyId);
    const hrUserIds = await selectFrom(context, 'users')
        .where({ role: 'hr', status: 'active' })
        .orderBy(['createdAt', 'id'])
        .pluck('id');
    const ptStates = listPtStates(await loadStaffedStates(context), toMonth(context.today));
    const getOwnerId = (scheme) =>
        hrUserIds.find((id) => id === settings.defaultOwnerIds[scheme]) ?? hrUserIds[0];
    return {
        ...settings,
        enabledSchemes,
        ptRegistrations: {
            ...Object.fromEntries(ptStates.map((state) => [state, null])),
            ...settings.ptRegistrations,
        },
        defaultOwnerIds: Object.fromEntries(SCHEMES.map((scheme) => [scheme, getOwnerId(scheme)])),
    };
}

async function setEnabledSchemes(context, schemes) {
    const company = await lockRecord(context, COMPANY, context.companyId);
    const changes = SCHEMES.filter(
        (scheme) => schemes.includes(scheme) !== company.enabledSchemes.includes(scheme),
    ).map((scheme) => `${schemes.includes(scheme) ? 'on' : 'off'} ${SCHEME_LABELS[scheme]}`);
    if (changes.length > 0) {
        const enabledSchemes = SCHEMES.filter((scheme) => schemes.includes(scheme));
        const summary = `turned ${changes.join(' and ')}`;
        await updateRecord(context, COMPANY, company, { enabledSchemes }, { summary });
    }
}

export async function editFilingSettings(context, { version, enabledSchemes, ...changes }) {
    const settings = await lockRecordAtVersion(context, FILING_SETTINGS, {
        id: context.companyId,
        version,
    });
    for (const [scheme, userId] of Object.entries(changes.defaultOwnerIds ?? {})) {
        await assertCanOwnFilings(context, userId, `defaultOwnerIds.${scheme}`);
    }
    await updateRecord(context, FILING_SETTINGS, settings, {
        ...changes,
        ptRegistrations: { ...settings.ptRegistrations, ...changes.ptRegistrations },
        defaultOwnerIds: { ...settings.defaultOwnerIds, ...changes.defaultOwnerIds },
    });
    if (enabledSchemes) {
        await setEnabledSchemes(context, enabledSchemes);
    }
    return getFilingSettings(context);
}

export async function savePtDueRule(context, state, dueRule) {
    const settings = await lockRecord(context, FILING_SETTINGS, context.companyId);
    await updateRecord(context, FILING_SETTINGS, settings, {
        ptDueRules: { ...settings.ptDueRules, [state]: dueRule },
    });
}
