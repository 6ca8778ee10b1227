import { z } from 'zod';
import { emailField } from './fields.js';

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MINUTES = 5;

const CODE_MESSAGE = `Enter the ${CODE_LENGTH} digits from the e-mail`;

export const codeRequestSchema = z.object({ email: emailField });

export const codeSignInSchema = codeRequestSchema.extend({
    code: z
        .string(CODE_MESSAGE)
        .overwrite((code) => code.replace(/[\s-]/g, ''))
        .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_MESSAGE),
});

export const refreshSchema = z.object({ refreshToken: z.string().max(500) });
