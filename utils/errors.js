import { ERROR_MESSAGES } from '../constants/messages';

/** A failure that the user can be told about: `message` is ready to show. */
export class AppError extends Error {
  /** @param {keyof typeof ERROR_MESSAGES} code */
  constructor(code, cause) {
    super(ERROR_MESSAGES[code], { cause });
    this.code = code;
  }
}

export const messageFor = (error) => (error instanceof AppError ? error.message : ERROR_MESSAGES.unexpected);

/** For `promise.catch(failWith('code'))`. */
export const failWith = (code) => (cause) => {
  throw new AppError(code, cause);
};
