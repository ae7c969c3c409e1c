/**
 * Wraps the adapters through which the app reaches storage and the network. Each SQLite statement, file operation,
 * stored value, request and response is one step.
 */
export function createFaultInjector({ databaseFiles, documentFiles, keyValueStorage, secureStorage, fetch }) {
  let shouldFail = () => false;

  function runStep(stepName) {
    if (shouldFail(stepName)) {
      throw new Error(`Injected failure of ${stepName}`);
    }
  }

  function wrapMethods(target) {
    const entries = Object.entries(target).map(([name, method]) => [
      name,
      async (...parameters) => {
        runStep(name);
        return method(...parameters);
      },
    ]);
    return Object.fromEntries(entries);
  }

  async function openConnection(fileName) {
    // Closing always works. Like the end of the process, it discards an open transaction.
    const { closeAsync, ...statements } = await databaseFiles.open(fileName);
    return { ...wrapMethods(statements), closeAsync };
  }

  return {
    /** `predicate` is called before each step with the name of its method. */
    setFailureCondition(predicate) {
      shouldFail = predicate;
    },
    adapters: {
      databaseFiles: wrapMethods({ ...databaseFiles, open: openConnection }),
      documentFiles: { openDirectory: (name) => wrapMethods(documentFiles.openDirectory(name)) },
      keyValueStorage: wrapMethods(keyValueStorage),
      secureStorage: wrapMethods(secureStorage),
      async fetch(url, init) {
        runStep('request');
        const response = await fetch(url, init);
        runStep('response');
        return response;
      },
    },
  };
}
