import { Refusal } from './Refusal.js';

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  const { statusCode } = error;
  if (statusCode === 413) return new Refusal(413, 'tooLarge', 'That is too large to send.');
  if (statusCode >= 400 && statusCode < 500) {
    return new Refusal(statusCode, 'invalid', 'That request couldn’t be read.');
  }
  return new Refusal(500, 'internal', 'Something went wrong on our side. Please try again.', {
    cause: error,
  });
}

export function replyWithError(error, request, reply) {
  const { status, code, message, fields, retryAfterSec, cause } = asRefusal(error);
  if (status >= 500) request.log.error({ err: cause, code }, 'request failed');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (retryAfterSec) reply.header('retry-after', retryAfterSec);
  reply.code(status).send({ error: { code, message, fields } });
}

export function refuseUnknownRoute() {
  throw new Refusal(404, 'notFound', 'There is nothing at this address.');
}
