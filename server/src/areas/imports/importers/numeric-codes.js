// Refuses the code 7 when 007 is stored, or the reverse, which would add that person twice.
import { indexBy } from '@mohar/core/collections.js';
import { stripLeadingZeros } from '@mohar/core/imports/employee-rows.js';
import { selectFrom } from '#platform/database/queries.js';
import { FieldError } from '#platform/errors.js';

const NUMERIC_CODE = /^[0-9]+$/;

export function createCodeCheck(context) {
    let storedCodesByNumber;

    /** It scans the whole company, so it runs only once, and only if one of `newCodes` is a number. */
    async function loadStoredCodes(newCodes) {
        if (!storedCodesByNumber && newCodes.some((code) => NUMERIC_CODE.test(code))) {
            const codes = await selectFrom(context, 'employees')
                .where('code', '~', NUMERIC_CODE.source)
                .pluck('code');
            storedCodesByNumber = indexBy(codes, stripLeadingZeros);
        }
    }

    /** `code` must have been passed to loadStoredCodes. */
    function assertCodeIsNew(code) {
        const storedCode = storedCodesByNumber?.get(stripLeadingZeros(code));
        if (storedCode) {
            throw new FieldError({
                code: `${storedCode} is already in Mohar, and differs only in its leading zeros. Format the column as Text and give the same code.`,
            });
        }
    }

    return { loadStoredCodes, assertCodeIsNew };
}
