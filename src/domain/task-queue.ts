export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order, whether or not they fail. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; the queue only waits for it to settle.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
