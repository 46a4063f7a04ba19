/** A request that is turned down. `message` is fit to show; `code` is for the app. */
export class Refusal extends Error {
  constructor(status, code, message, { fields, retryAfterSec, cause } = {}) {
    super(message, { cause });
    Object.assign(this, { status, code, fields, retryAfterSec });
  }
}
