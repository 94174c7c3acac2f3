/** Settles as `promise` does, or rejects when it is still pending after `timeoutMs`. */
export function rejectAfterTimeout(promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`promise did not settle within ${timeoutMs} ms`)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
