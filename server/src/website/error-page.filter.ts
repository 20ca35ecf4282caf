import {Catch, ForbiddenException, Logger, type ArgumentsHost, type ExceptionFilter} from '@nestjs/common';
import {convertToApiError} from '../common/api-error.filter.js';
import {PageRenderer} from './page-renderer.js';
import type {WebsiteRequest} from './visit.js';

const NOT_FOUND = {
  title: 'We can’t find that page',
  explanation: 'The address may be mistyped, or the page may have been taken down.',
};
const TOO_MANY_REQUESTS = {
  title: 'One moment, please',
  explanation: 'That was a lot at once. Try again in a few minutes.',
};
const FAILURE = {title: 'Something went wrong', explanation: 'Sorry, that didn’t work. Please go back and try again.'};
const CONTENT_BY_STATUS: Record<number, typeof FAILURE> = {404: NOT_FOUND, 429: TOO_MANY_REQUESTS};

@Catch()
export class ErrorPageFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorPageFilter.name);

  constructor(private readonly renderer: PageRenderer) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const {method, visit, res: response} = host.switchToHttp().getRequest<WebsiteRequest>();
    const {statusCode} = convertToApiError(error);
    if (statusCode >= 500) this.logger.error(error);
    // To a shopper, a malformed address is a page that does not exist.
    const status = statusCode === 400 && method !== 'POST' ? 404 : statusCode;
    const page = {view: 'error', status, ...(CONTENT_BY_STATUS[status] ?? FAILURE)};
    response.send(this.renderer.renderPage(visit?.shop.webPublished ? visit : {response}, page));
  }
}

/** The cross-site check runs before routing, where no controller's filter applies. Register it globally. */
@Catch(ForbiddenException)
export class CrossSiteFormFilter extends ErrorPageFilter {}
