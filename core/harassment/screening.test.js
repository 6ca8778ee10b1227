import { expect, test } from 'vitest';
import { listWithheldMembers } from './screening.js';

function createMember(name, roleInCommittee, values) {
    return { names: [name], roleInCommittee, codes: [], designations: [], ...values };
}

const MEMBERS = [
    createMember('Lakshmi Narayan', 'presiding', {
        designations: ['Mill superintendent'],
        isComplainantSupervisor: true,
    }),
    createMember('Revathi D’Souza', 'member'),
    createMember('K. Suresh Gowda', 'member', { codes: ['KL-0007'] }),
    createMember('Farida Khan', 'external'),
];

function listWithheldNames(complaint, members = MEMBERS) {
    return listWithheldMembers(members, complaint).map(({ names }) => names[0]);
}

test.each([
    { respondentName: 'suresh sir' },
    { respondentRef: 'Mr. GOWDA (Quality)' },
    { respondentRef: 'kl 0007' },
    { summary: 'It happened in Suresh’s cabin.' },
    { complainantName: 'Gowda, Suresh' },
])('%o is withheld from the member whom it mentions', (complaint) => {
    expect(listWithheldNames(complaint)).toEqual(['K. Suresh Gowda']);
});

test('an initial or a part of a word is no mention', () => {
    expect(listWithheldNames({ summary: 'Mr Khanna of block K followed her.' })).toEqual([]);
});

test('a mention withholds nothing once the respondent is identified', () => {
    const complaint = { summary: 'I told Revathi.', respondentEmployeeId: 'id' };
    expect(listWithheldNames({ ...complaint, isFromEmployeeApp: true })).toEqual([]);
});

test('the presiding and external members screen a complaint with an unidentified respondent', () => {
    const complaint = { isFromEmployeeApp: true, respondentName: 'The tall man upstairs' };
    expect(listWithheldNames(complaint)).toEqual(['Revathi D’Souza', 'K. Suresh Gowda']);
});

test.each(['Lakshmi madam', 'My boss', 'The mill superintendent', 'The chairperson'])(
    'the presiding member does not screen a complaint against “%s”',
    (respondentName) => {
        const withheldNames = listWithheldNames({ isFromEmployeeApp: true, respondentName });
        expect(withheldNames).toEqual(['Lakshmi Narayan', 'Revathi D’Souza', 'K. Suresh Gowda']);
    },
);

test.each(['Laxmi madam', 'Lakshmiji', 'Lakku', 'Mrs Narayanan'])(
    'the presiding member does not screen a complaint against “%s”, a variant of her name',
    (respondentName) => {
        expect(listWithheldNames({ isFromEmployeeApp: true, respondentName })).toContain(
            'Lakshmi Narayan',
        );
    },
);

test.each(['Fareeda', 'Faridaben', 'Faru', 'Khaan madam'])(
    'the external member does not screen a complaint against “%s”, a variant of her name',
    (respondentName) => {
        expect(listWithheldNames({ isFromEmployeeApp: true, respondentName })).toContain(
            'Farida Khan',
        );
    },
);

test('a title is no variant of a name', () => {
    const members = [createMember('Madhavi Manohar', 'presiding')];
    expect(listWithheldNames({ respondentName: 'Stores manager madam' }, members)).toEqual([]);
});

test('the other members screen when there is no presiding or external member', () => {
    const complaint = { isFromEmployeeApp: true, respondentName: 'Suresh' };
    expect(listWithheldNames(complaint, MEMBERS.slice(1, 3))).toEqual(['K. Suresh Gowda']);
});
