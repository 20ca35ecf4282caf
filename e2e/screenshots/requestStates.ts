import {captureScreen, holdRequests} from './support';

/** Captures what `openView` shows while GET requests to `url` are loading, and after they have failed. */
export async function captureRequestStates(device, name, url, openView) {
  const failRequests = await holdRequests(device.page, url);
  await openView();
  await captureScreen(device, `${name}-loading`);
  failRequests();
  await device.getButton('Try again').waitFor();
  await captureScreen(device, `${name}-failed`);
  await device.page.unrouteAll({behavior: 'ignoreErrors'});
}

/** Answers every request to `url` with an error of the server. */
export function rejectRequests(page, url, statusCode, code) {
  const json = {statusCode, code, message: ''};
  return page.route(url, route =>
    route.fulfill({status: statusCode, json, headers: {'Access-Control-Allow-Origin': '*'}}),
  );
}
