/** Answers the app's requests from handlers, and records them. An unhandled route gets a 404. */
export class FakeServer {
  readonly requests = [];
  isReachable = true;
  private readonly handlers = new Map();

  /** `route` is like `GET /titles`. `response` is a body, or a function from the request to one. A body with `statusCode` is an error. */
  setResponse(route, response) {
    this.handlers.set(route, typeof response === 'function' ? response : () => response);
  }

  getBodies(route) {
    return this.requests.filter(request => request.route === route).map(request => request.body);
  }

  readonly fetch = async fetchRequest => {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const url = new URL(fetchRequest.url);
    const text = await fetchRequest.text();
    const request = {
      route: `${fetchRequest.method} ${url.pathname}`,
      query: url.searchParams,
      body: text ? JSON.parse(text) : undefined,
    };
    this.requests.push(request);
    const handler = this.handlers.get(request.route);
    const body = handler ? await handler(request) : {statusCode: 404, code: 'NOT_FOUND', message: request.route};
    return new Response(JSON.stringify(body), {status: body.statusCode ?? 200});
  };
}
