// Logs are built from what is known to be safe. URLs, headers and error messages are left out, as
// any of them can quote an address, a token or a health value.
import { LogController } from 'fastify';

function describeError(error) {
  if (!(error instanceof Error)) return undefined;
  const afterMessage = error.stack.slice(error.stack.indexOf(error.message) + error.message.length);
  return {
    type: error.constructor.name,
    code: error.code,
    frames: afterMessage.match(/(?<=^ {4}at ).*/gm),
    cause: describeError(error.cause),
  };
}

const describeRequest = (request) => ({ method: request.method, route: request.routeOptions.url });

export const loggerOptions = (level) => ({
  level,
  serializers: { err: describeError, req: describeRequest },
  hooks: {
    // Pino and Fastify both fall back on an error's own message.
    logMethod([details, message], write) {
      const error = details instanceof Error ? details : details?.err;
      const quotesError = error && (message ?? error.message) === error.message;
      write.call(this, details, quotesError ? 'error' : message);
    },
  },
});

/** One line for each request, naming its route instead of its URL. */
export class RouteLog extends LogController {
  incomingRequest() {}

  requestCompleted(err, req, reply) {
    const ms = Math.round(reply.elapsedTime);
    reply.log.info({ req, status: reply.statusCode, ms, err }, 'replied');
  }

  headersAlreadySent(err, req, reply) {
    reply.log.warn({ req, err }, 'replied twice');
  }
}
