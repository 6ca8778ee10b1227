import { listQuerySchema, versionSchema } from '@mohar/core/schemas/fields.js';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { parseInput } from './validation.js';

test.each([
    ['Version: Send the version of the record that you saw', versionSchema, {}],
    ['Limit: Use at most 200', listQuerySchema, { limit: '201' }],
    ['Half day: Use true or false', z.object({ halfDay: z.boolean() }), { halfDay: 'yes' }],
    [
        'Kind: This is required',
        z.object({ rows: z.array(z.object({ kind: z.string() })) }),
        { rows: [{}] },
    ],
    [
        'Regime: Choose one of: new, old',
        z.object({ regime: z.enum(['new', 'old']) }),
        { regime: 'other' },
    ],
])('an error names its field in plain words: %s', (message, schema, input) => {
    expect(() => parseInput(schema, input)).toThrow(message);
});
