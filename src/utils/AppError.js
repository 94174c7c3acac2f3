/** An expected failure. `code` selects the locale string `errors.<code>`, and `details` fills its placeholders. */
export class AppError extends Error {
  constructor(code, message, { details = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

/** Returns the user-facing text of an AppError, or the string at `fallbackKey` for any other error. */
export function describeError(t, error, fallbackKey = 'errors.unknown') {
  return error instanceof AppError ? t([`errors.${error.code}`, fallbackKey], error.details) : t(fallbackKey);
}
