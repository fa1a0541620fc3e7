export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A rejection reaches only the caller of that task. */
export function createTaskQueue(): EnqueueTask {
  let lastSettlement: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastSettlement.then(task);
    lastSettlement = Promise.allSettled([result]).then(() => undefined);
    return result;
  };
}
