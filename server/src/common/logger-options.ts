import type {Params} from 'nestjs-pino';
import type {Settings} from '../settings/settings.js';
import {redactOrderToken} from '../website/website-paths.js';

/** Logs an allowlist of fields: headers, query strings and SQL parameters can hold credentials. */
export function createLoggerOptions(settings: Settings): Params {
  return {
    pinoHttp: {
      level: settings.LOG_LEVEL,
      serializers: {
        req: ({method, url}: {method: string; url: string}) => ({
          method,
          path: redactOrderToken(url.replace(/\?.*/, '')),
        }),
        res: ({statusCode}: {statusCode: number}) => ({statusCode}),
        err: ({message, stack}: Error) => ({message, stack}),
      },
    },
  };
}
