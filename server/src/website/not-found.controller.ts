import {All, NotFoundException} from '@nestjs/common';
import {WebsiteController} from './website-controller.decorator.js';

/** Gives unknown addresses of a shop its not-found page instead of the API's JSON. Register it last. */
@WebsiteController()
export class NotFoundController {
  @All('*path')
  rejectRequest(): never {
    throw new NotFoundException();
  }
}
