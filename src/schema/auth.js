import * as z from 'zod';
import { idSchema } from './fields.js';
import { LIMITS } from './limits.js';

const withoutSpaces = (text) => text.replace(/\s/g, '');

const emailMessage = 'Enter an e-mail address, such as name@example.com.';
export const emailSchema = z
  .string(emailMessage)
  .overwrite(withoutSpaces)
  .toLowerCase()
  .max(LIMITS.emailLength, emailMessage)
  .pipe(z.email(emailMessage));

const codeMessage = `Enter the ${LIMITS.codeDigits}-digit code from the e-mail.`;
const codeSchema = z
  .string(codeMessage)
  .overwrite(withoutSpaces)
  .regex(new RegExp(`^\\d{${LIMITS.codeDigits}}$`), codeMessage);

export const codeRequestSchema = z.object({ email: emailSchema });

export const verificationSchema = codeRequestSchema.extend({
  code: codeSchema,
  requestId: idSchema,
});
