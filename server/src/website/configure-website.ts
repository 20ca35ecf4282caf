import type {NestNodeApplication, NodeRequest} from '@nestjs/platform-node';
import type {Settings} from '../settings/settings.js';
import {CrossSiteFormFilter} from './error-page.filter.js';
import {PageRenderer} from './page-renderer.js';
import {ASSETS_PATH, PUBLIC_DIRECTORY} from './website-files.js';
import {SHOPS_PATH} from './website-paths.js';

/** Installs the parts of the website that a Nest module cannot declare. */
export function configureWebsite(app: NestNodeApplication, settings: Settings): void {
  app.useSecurityHeaders({
    contentSecurityPolicy: {
      useDefaults: false,
      // No form-action: browsers apply it to the redirect to the gateway's payment page, whose origin is not known.
      directives: {
        defaultSrc: "'none'",
        baseUri: "'none'",
        frameAncestors: "'none'",
        fontSrc: "'self'",
        imgSrc: "'self'",
        styleSrc: "'self'",
        styleSrcAttr: "'unsafe-inline'",
      },
    },
    // Link previews and the app load cover pictures from other origins.
    crossOriginResourcePolicy: {policy: 'cross-origin'},
    // Keeps order tokens from other sites. `no-referrer` would blank the Origin header that the CSRF check reads.
    referrerPolicy: {policy: 'same-origin'},
    strictTransportSecurity: {includeSubDomains: false},
    xFrameOptions: {action: 'deny'},
  });
  app.enableCsrfProtection({
    trustedOrigins: [new URL(settings.PUBLIC_URL).origin],
    // The API authenticates by bearer token, which a browser never attaches by itself.
    exclude: (request: NodeRequest) => !request.path.toLowerCase().startsWith(`${SHOPS_PATH}/`),
  });
  app.useGlobalFilters(new CrossSiteFormFilter(app.get(PageRenderer)));
  app.useStaticAssets(PUBLIC_DIRECTORY, {prefix: ASSETS_PATH, index: false, maxAge: '1y', immutable: true});
}
