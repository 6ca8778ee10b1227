import { z } from 'zod';
import { emailField, createIdField, createTextField } from './fields.js';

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

const deviceNameField = createTextField('Name the device', 80);
const encodedBytesField = z.string().max(20_000);

// Only the fields that the server verifies. The phone's library omits `rawId` and `type` at times.
function createCredentialSchema(responseShape) {
    return z
        .object({
            id: z.string().max(1400),
            response: z.object({ clientDataJSON: encodedBytesField, ...responseShape }),
        })
        .transform((credential) => ({ ...credential, rawId: credential.id, type: 'public-key' }));
}

export const signInSchema = codeRequestSchema
    .extend({
        code: codeSignInSchema.shape.code.optional(),
        passkey: createCredentialSchema({
            authenticatorData: encodedBytesField,
            signature: encodedBytesField,
        }).optional(),
        deviceName: deviceNameField.optional(),
    })
    .refine(({ code, passkey }) => code || passkey, { path: ['code'], error: CODE_MESSAGE });

export const passkeyRegistrationSchema = z.object({
    name: deviceNameField.default('Passkey'),
    credential: createCredentialSchema({ attestationObject: encodedBytesField }),
});

export const companySwitchSchema = z.object({ companyId: createIdField('Choose a company') });
