import {act} from '@testing-library/react-native';

/** Holds back the responses to `route`. Returns a function that sends `body` for them. */
export function deferResponse(server, route) {
  let resolveResponse;
  const response = new Promise(resolve => (resolveResponse = resolve));
  server.setResponse(route, () => response);
  return body => act(async () => resolveResponse(body));
}
