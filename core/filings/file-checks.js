// A problem is `{ message, field?, isBlocking }`. `field` is the employee's field that mends it.
import { groupBy } from '../collections.js';
import { IDENTIFIER_FORMATS } from '../identifiers.js';

const IDENTIFIER_NAMES = { uan: 'UAN', esicNo: 'ESI number', pan: 'PAN' };
const ASCII_PATTERN = /^[ -~]+$/;

/** Replaces the accents and curly apostrophes that phone keyboards type with plain ones. */
export function toPortalName(name) {
    return name
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[‘’]/g, "'")
        .normalize('NFC');
}

function findIdentifierProblem(value, field, useCount) {
    const { pattern, message } = IDENTIFIER_FORMATS[field];
    if (!value) {
        return `No ${IDENTIFIER_NAMES[field]}`;
    }
    if (!pattern.test(value)) {
        return message;
    }
    return useCount > 1 ? `Someone else has the same ${IDENTIFIER_NAMES[field]}` : null;
}

/** Returns a function that gives the problem, if any, that the PF or ESI portal has with one of `members`. */
export function createMemberChecker(members, createIdentifierField) {
    const membersByIdentifier = groupBy(members, (member) => member[createIdentifierField]);
    return function findMemberProblem(member) {
        const identifier = member[createIdentifierField];
        const useCount = membersByIdentifier.get(identifier).length;
        const message = findIdentifierProblem(identifier, createIdentifierField, useCount);
        if (message) {
            return { message, field: createIdentifierField, isBlocking: true };
        }
        return ASCII_PATTERN.test(toPortalName(member.employeeName))
            ? null
            : {
                  message: 'In the file, but the portal may want this name in English letters only',
                  isBlocking: false,
              };
    };
}

export function findPanProblem({ pan }) {
    const message = findIdentifierProblem(pan, 'pan', 1);
    return (
        message && {
            message: `${message}. The file says PANNOTAVBL.`,
            field: 'pan',
            isBlocking: false,
        }
    );
}

/** PANNOTAVBL is the tax department's marker for a deductee without a PAN. */
export function getReportedPan(deductee) {
    return findPanProblem(deductee) ? 'PANNOTAVBL' : deductee.pan;
}
