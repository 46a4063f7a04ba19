import { accountDeleted } from '../auth/refusals.js';
import { Refusal } from './Refusal.js';

// Broken when an account is deleted between a request's authorisation and its write.
const ACCOUNT_REFERENCE = /_(user|owner)_id_fkey$/;

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (ACCOUNT_REFERENCE.test(error.constraint)) return accountDeleted();
  const { statusCode, code } = error;
  if (statusCode === 413) return new Refusal(413, 'tooLarge', 'That is too large to send.');
  if (/^FST_ERR_CTP_/.test(code)) {
    return new Refusal(statusCode, 'invalid', 'Send a JSON body, or neither a body nor its type.');
  }
  if (statusCode >= 400 && statusCode < 500) {
    return new Refusal(statusCode, 'invalid', 'That request couldn’t be read.');
  }
  return new Refusal(500, 'internal', 'Something went wrong on our side. Please try again.', {
    cause: error,
  });
}

export function replyWithError(error, request, reply) {
  const { status, code, message, fields, retryAfterSec, cause } = asRefusal(error);
  if (cause) request.log.error({ err: cause, code }, 'request failed');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (retryAfterSec) reply.header('retry-after', retryAfterSec);
  reply.code(status).send({ error: { code, message, fields } });
}

export function refuseUnknownRoute() {
  throw new Refusal(404, 'notFound', 'There is nothing at this address.');
}
