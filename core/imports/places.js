import { STATE_NAMES } from '../states.js';
import { createChoiceType } from './cell-types.js';

const STATE_SYNONYMS = {
    AN: ['Andaman and Nicobar'],
    CG: ['CT', 'Chattisgarh'],
    DH: ['DN', 'DD', 'Dadra and Nagar Haveli', 'Daman and Diu'],
    DL: ['New Delhi', 'NCT of Delhi'],
    JK: ['J&K'],
    OD: ['OR', 'Orissa'],
    PY: ['Pondicherry'],
    TS: ['TG'],
    UK: ['UT', 'Uttaranchal'],
};

const CITIES_BY_STATE = {
    AP: 'visakhapatnam vizag vijayawada',
    AS: 'guwahati',
    BR: 'patna',
    CG: 'raipur',
    CH: 'chandigarh',
    DL: 'delhi',
    GA: 'goa panaji',
    GJ: 'ahmedabad surat vadodara gandhinagar rajkot',
    HR: 'gurugram gurgaon faridabad manesar',
    JH: 'ranchi jamshedpur',
    KA: 'bengaluru bangalore mysuru mysore mangaluru mangalore hubballi',
    KL: 'kochi cochin thiruvananthapuram trivandrum kozhikode',
    MH: 'mumbai bombay pune thane nagpur nashik',
    MP: 'indore bhopal',
    OD: 'bhubaneswar',
    PB: 'mohali ludhiana amritsar',
    RJ: 'jaipur',
    TN: 'chennai madras coimbatore madurai tiruppur hosur',
    TS: 'hyderabad secunderabad',
    UK: 'dehradun',
    UP: 'noida lucknow kanpur ghaziabad',
    WB: 'kolkata calcutta howrah',
};

export const STATE = createChoiceType(STATE_NAMES, {
    synonyms: STATE_SYNONYMS,
    expectation: 'a state or union territory',
});

/** 'Navi Mumbai branch' → 'MH'. Returns undefined when `officeName` names no large city. */
export function findStateOfOffice(officeName) {
    const words = officeName.toLowerCase().split(/[^a-z]+/);
    return Object.keys(CITIES_BY_STATE).find((state) =>
        CITIES_BY_STATE[state].split(' ').some((city) => words.includes(city)),
    );
}
