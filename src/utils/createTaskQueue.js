/** Returns `enqueueTask(task)`, which runs `task` after every earlier one has settled and resolves with its result. */
export function createTaskQueue() {
  let queueTail = Promise.resolve();

  return function enqueueTask(task) {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  };
}
