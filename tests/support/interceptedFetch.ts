/** Wraps `fetch`. It records each request, and lets a test replace its response. */
export function createInterceptedFetch(fetch) {
  const requests = [];
  const handlersByPath = new Map();

  /** `handler` gets `{ forward, body }` and returns the response. undefined ends the interception. */
  function intercept(path, handler) {
    handlersByPath.set(path, handler);
  }

  return {
    requests,
    intercept,
    interceptOnce(path, handler) {
      intercept(path, (request) => {
        intercept(path, undefined);
        return handler(request);
      });
    },
    async fetch(url, init) {
      const request = {
        url,
        path: new URL(url).pathname,
        body: init.body,
        forward: (changes) => fetch(url, { ...init, ...changes }),
      };
      requests.push(request);
      const handler = handlersByPath.get(request.path);
      return handler ? handler(request) : request.forward();
    },
  };
}

/** A handler for a request that the server processes, but whose response never arrives. */
export async function dropResponse({ forward }) {
  await (await forward()).text();
  throw new TypeError('Network request failed');
}
