import { z } from 'zod';
import { EXPORT_LIST_TITLES } from '../exports.js';
import { monthField } from './fields.js';
import { sheetFormatSchema } from './imports.js';

export const exportListField = z.enum(Object.keys(EXPORT_LIST_TITLES));

export const exportQuerySchema = sheetFormatSchema.extend({ month: monthField.optional() });
