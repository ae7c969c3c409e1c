/** Wraps `databaseFiles`. While `failure.isActive` is true, every write fails as it does on a full disk. */
export function createFailingDatabaseFiles(databaseFiles) {
  const failure = { isActive: false };
  async function open(fileName) {
    const connection = await databaseFiles.open(fileName);
    return {
      ...connection,
      runAsync: (sql, parameters) =>
        failure.isActive
          ? Promise.reject(new Error('database or disk is full'))
          : connection.runAsync(sql, parameters),
    };
  }
  return { failure, databaseFiles: { ...databaseFiles, open } };
}
