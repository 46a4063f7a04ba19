/** A failure that the user can be told about: `message` is written for them, `code` for the app. */
export class Problem extends Error {
  constructor(code, message, details) {
    super(message);
    Object.assign(this, details, { code });
  }
}

/** What to show for any error, so that raw error text never reaches a screen. */
export const messageOf = (error) =>
  error instanceof Problem ? error.message : 'Something went wrong. Please try again.';
