/** Settles as `promise` does, or rejects with `timeoutError` when it is still pending after `timeoutMs`. */
export function rejectAfterTimeout(
  promise,
  timeoutMs,
  timeoutError = new Error(`promise did not settle within ${timeoutMs} ms`),
) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(timeoutError), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
