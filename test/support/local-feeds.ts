import { once } from "node:events";
import { createServer } from "node:http";
import { afterAll, beforeAll, beforeEach } from "vitest";

/**
 * Rate feeds on loopback for a test file. `serve(path, answer)` gives a feed's address. The answer
 * is a JSON value, a text, or a function of `(response, url)` that returns one or answers itself.
 */
export function feedsForFile() {
  const answers = new Map();
  const feeds = {
    requests: [],
    serve(path, answer) {
      answers.set(path, answer);
      return `http://${feeds.host}${path}`;
    },
  };
  const http = createServer((request, response) => {
    const url = new URL(request.url, `http://${feeds.host}`);
    feeds.requests.push({ url, headers: request.headers });
    const answer = answers.get(url.pathname);
    const body = typeof answer === "function" ? answer(response, url) : answer;
    if (body !== undefined) response.end(typeof body === "string" ? body : JSON.stringify(body));
  });

  beforeAll(async () => {
    await once(http.listen(0, "127.0.0.1"), "listening");
    feeds.host = `127.0.0.1:${http.address().port}`;
  });
  beforeEach(() => {
    feeds.requests = [];
  });
  afterAll(() => http.close().closeAllConnections());
  return feeds;
}

export const withStatus = (status, headers) => (response) => {
  response.writeHead(status, headers).end();
};
