import {applyDecorators, Controller, UseFilters, UseGuards} from '@nestjs/common';
import {ApiExcludeController} from '@nestjs/swagger';
import {Access} from '../common/endpoint.decorator.js';
import {ErrorPageFilter} from './error-page.filter.js';
import {VisitGuard} from './visit.guard.js';
import {SHOPS_PATH} from './website-paths.js';

/** Declares public HTML routes under a shop's address. Their handlers can take `@CurrentVisit()`. */
export function WebsiteController(path = ''): ClassDecorator {
  return applyDecorators(
    Controller(`${SHOPS_PATH}/:slug${path}`),
    ApiExcludeController(),
    Access('public'),
    UseGuards(VisitGuard),
    UseFilters(ErrorPageFilter),
  );
}
