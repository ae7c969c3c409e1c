import { startApiProcess } from './server/startApiProcess';

/** Runs the real API in a child process for the calling test file. The returned object is filled before the first test. */
export function setUpApi(environmentOverrides) {
  const api = {};
  beforeAll(async () => {
    Object.assign(api, await startApiProcess(environmentOverrides));
  });
  afterAll(() => api.close());
  return api;
}
