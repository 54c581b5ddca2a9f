/** Returns `enqueue(task)`, which runs each task after the previous one has settled. */
export const createTaskQueue = () => {
  let lastTask = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; the queue itself continues.
    lastTask = result.catch(() => {});
    return result;
  };
};
