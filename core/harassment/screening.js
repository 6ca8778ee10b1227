// Decides which members a new case is withheld from while a party has no employee id. Withholding
// can be undone by any member of the case, so these rules prefer a false match to a missed one.

const MIN_NAME_WORD_LENGTH = 3;
const SCREENING_ROLES = ['presiding', 'external'];
const PRESIDING_TERMS = ['presiding', 'chairperson', 'chairwoman', 'chairs'];
const SUPERVISOR_TERMS = ['manager', 'supervisor', 'boss', 'head', 'hod', 'lead'];
const NON_NAME_WORDS = ['madam', 'man', 'miss', 'sir', ...SUPERVISOR_TERMS];
const SPELLING_VARIANTS = { aa: 'a', ee: 'i', oo: 'u', h: '', w: 'v', x: 'ks' };

/** 'Mr. D’Souza' → ' mr d souza '. The outer spaces make `includes` match whole words only. */
function normalizeWords(text) {
    const words =
        text
            .normalize('NFKC')
            .toLowerCase()
            .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
    return ` ${words.join(' ')} `;
}

function containsAnyTerm(texts, terms) {
    const normalizedText = normalizeWords(texts.filter(Boolean).join(' '));
    return terms.some((term) => term && normalizedText.includes(normalizeWords(term)));
}

function listNameTerms({ names, codes }) {
    const nameWords = normalizeWords(names.join(' ')).split(' ');
    return [...nameWords.filter((word) => word.length >= MIN_NAME_WORD_LENGTH), ...codes];
}

/** 'Lakshmi', 'Laxmi' and 'Lakshmiji' all have the stem 'lak'. */
function listNameStems(name) {
    const variantPattern = new RegExp(Object.keys(SPELLING_VARIANTS).join('|'), 'g');
    return normalizeWords(name)
        .split(' ')
        .filter((word) => !NON_NAME_WORDS.includes(word))
        .map((word) => word.replace(variantPattern, (variant) => SPELLING_VARIANTS[variant]))
        .filter((word) => word.length >= MIN_NAME_WORD_LENGTH)
        .map((word) => word.slice(0, MIN_NAME_WORD_LENGTH));
}

function hasSimilarName(member, name) {
    const memberStems = member.names.flatMap(listNameStems);
    return listNameStems(name ?? '').some((stem) => memberStems.includes(stem));
}

function listPositionTerms({ designations, roleInCommittee, isComplainantSupervisor }) {
    return [
        ...designations,
        ...(roleInCommittee === 'presiding' ? PRESIDING_TERMS : []),
        ...(isComplainantSupervisor ? SUPERVISOR_TERMS : []),
    ];
}

function mayBeComplainant(member, { complainantEmployeeId, complainantName, complainantRef }) {
    return (
        !complainantEmployeeId &&
        containsAnyTerm([complainantName, complainantRef], listNameTerms(member))
    );
}

function mayBeRespondent(member, complaint) {
    const { respondentEmployeeId, respondentName, respondentRef, summary } = complaint;
    const positionTerms = complaint.isFromEmployeeApp ? listPositionTerms(member) : [];
    const terms = [...listNameTerms(member), ...positionTerms];
    return (
        !respondentEmployeeId &&
        (containsAnyTerm([respondentName, respondentRef, summary], terms) ||
            hasSimilarName(member, respondentName))
    );
}

/**
 * Returns those of `members` whom the text of `complaint` may describe as a party. No member has
 * read a complaint from the employee app, so without `respondentEmployeeId` it is also withheld from
 * all but the presiding and external members.
 *
 * A member is `{ roleInCommittee, names, codes, designations, isComplainantSupervisor }`.
 */
export function listWithheldMembers(members, complaint) {
    const unmentioned = members.filter(
        (member) => !mayBeComplainant(member, complaint) && !mayBeRespondent(member, complaint),
    );
    const screeners = unmentioned.filter((each) => SCREENING_ROLES.includes(each.roleInCommittee));
    const needsScreening = complaint.isFromEmployeeApp && !complaint.respondentEmployeeId;
    const admitted = needsScreening && screeners.length > 0 ? screeners : unmentioned;
    return members.filter((member) => !admitted.includes(member));
}
