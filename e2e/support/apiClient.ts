/** Returns a client that resolves to response bodies and throws on an error status. It carries `staff` and `shop`. */
export function createApiClient(server, session) {
  const createSender = method => async (path, body?) => {
    const response = await fetch(server.url + path, {
      method,
      headers: {Authorization: `Bearer ${session.token}`, 'Content-Type': 'application/json'},
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    return response.json();
  };
  return {
    ...session,
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    patch: createSender('PATCH'),
  };
}
