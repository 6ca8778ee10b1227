import { z } from 'zod';
import {
    dateField,
    createIdField,
    listQuerySchema,
    makeOptional,
    createTextField,
} from './fields.js';

const YEAR_MESSAGE = 'Choose a year from 2000 to 2099';

export const yearField = z.coerce
    .number(YEAR_MESSAGE)
    .int(YEAR_MESSAGE)
    .min(2000, YEAR_MESSAGE)
    .max(2099, YEAR_MESSAGE);

export const holidaySchema = z.object({
    date: dateField,
    name: createTextField('Enter the holiday’s name', 80),
    officeId: makeOptional(createIdField()),
});

export const holidayListQuerySchema = listQuerySchema.extend({
    year: yearField.optional(),
    officeId: createIdField().optional(),
});
