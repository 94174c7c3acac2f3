import { AppError } from './AppError';

/** Settles like `promise`, or rejects with an AppError of `errorCode` after `timeoutMs`. */
export function withTimeout(promise, timeoutMs, errorCode = 'timeout') {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(() => reject(new AppError(errorCode, `Timed out after ${timeoutMs} ms`)), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
