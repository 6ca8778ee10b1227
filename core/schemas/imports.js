import { z } from 'zod';
import { IMPORT_KINDS, MAX_IMPORT_COLUMN_COUNT } from '../imports/kinds.js';
import { versionSchema } from './fields.js';

const BALANCE_MESSAGE = 'Enter a balance from −366 to 999 days';

export const importKindField = z.enum(
    Object.keys(IMPORT_KINDS),
    `Choose one of: ${Object.keys(IMPORT_KINDS).join(', ')}`,
);

export const leaveBalanceField = z.number().min(-366, BALANCE_MESSAGE).max(999, BALANCE_MESSAGE);

export const newImportSchema = z.object({ kind: importKindField });

/** `mapping` has a field's name, or null, for each column. Without it, the sheet is checked again. */
export const importChangesSchema = versionSchema.extend({
    mapping: z.array(z.string().max(60).nullable()).max(MAX_IMPORT_COLUMN_COUNT).optional(),
});

export const sheetFormatSchema = z.object({
    format: z.enum(['xlsx', 'csv'], 'Choose xlsx or csv').default('xlsx'),
});
