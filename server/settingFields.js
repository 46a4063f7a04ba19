import { createPrivateKey } from 'node:crypto';
import * as z from 'zod';

/** An address that secrets travel to: HTTPS, or plain HTTP on this machine. */
export const secureUrlSchema = z
  .string()
  .regex(
    /^(https:\/\/\S+|http:\/\/(127\.0\.0\.1|localhost)(:\d+)?(\/\S*)?)$/,
    'Give an https:// address.',
  );

export const listSchema = (itemSchema) =>
  z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema));

/** A PEM key of this type, whose line breaks may be written as \n. */
export const privateKeySchema = (type, advice) =>
  z.string().transform((pem, context) => {
    try {
      const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
      if (key.asymmetricKeyType === type) return key;
    } catch {}
    context.addIssue(advice);
    return z.NEVER;
  });

/** A refinement: once one of `names` is set, all of them are needed, and so are `alsoNeeded`. */
export const allOrNone =
  (names, alsoNeeded = []) =>
  (env, context) => {
    const given = names.find((name) => env[name]);
    for (const missing of [...names, ...alsoNeeded].filter((name) => given && !env[name])) {
      context.addIssue({ code: 'custom', path: [missing], message: `Needed along with ${given}.` });
    }
  };
