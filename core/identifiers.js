/** The format of each statutory and bank identifier, and the message for a value that breaks it. */
export const IDENTIFIER_FORMATS = {
    pan: { pattern: /^[A-Z]{5}\d{4}[A-Z]$/, message: 'A PAN has 5 letters, 4 digits and a letter' },
    tan: { pattern: /^[A-Z]{4}\d{5}[A-Z]$/, message: 'A TAN has 4 letters, 5 digits and a letter' },
    uan: { pattern: /^\d{12}$/, message: 'A UAN has 12 digits' },
    esicNo: { pattern: /^\d{10}$/, message: 'An ESI number has 10 digits' },
    ifsc: {
        pattern: /^[A-Z]{4}0[A-Z\d]{6}$/,
        message: 'An IFSC has 4 letters, a zero, then 6 letters or digits',
    },
    bankAccount: {
        pattern: /^[A-Z\d]{6,25}$/,
        message: 'An account number has 6 to 25 digits or letters',
    },
};

export function normalizeIdentifier(text) {
    return text.replace(/[\s-]/g, '').toUpperCase();
}
