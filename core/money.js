// Money is an integer number of paise in the rules and the database, and rupees in the API.

export const PAISE_PER_RUPEE = 100;

export function toPaise(rupees) {
    return Math.round(rupees * PAISE_PER_RUPEE);
}

export function toRupees(paise) {
    return paise / PAISE_PER_RUPEE;
}
