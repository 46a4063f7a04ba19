import { codeRequestSchema, verificationSchema } from '../../../src/schema/auth.js';
import { parseInput } from '../../http/parseInput.js';
import { PUBLIC } from '../authorise.js';

export default async function emailRoutes(app, { emailCodes }) {
  app.post('/auth/email-code', PUBLIC, ({ body, ip }) =>
    emailCodes.send({ ...parseInput(codeRequestSchema, body), ip }),
  );

  app.post('/auth/verify', PUBLIC, ({ body, ip }) =>
    emailCodes.verify({ ...parseInput(verificationSchema, body), ip }),
  );
}
