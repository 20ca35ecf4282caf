import {Body, Get, Post} from '@nestjs/common';
import {IdParam} from '../common/endpoint.decorator.js';
import {SpecialOrdersService} from '../special-orders/special-orders.service.js';
import type {Title} from '../titles/title.entity.js';
import {buildBookModel} from './book-models.js';
import {buildInvalidForm, buildRefusedForm, formValuesSchema, shopperFormSchema, type FormState} from './forms.js';
import {PageRenderer} from './page-renderer.js';
import {ShopperLimitsService} from './shopper-limits.service.js';
import {CurrentVisit, renderRedirect, type Visit} from './visit.js';
import {WebCatalogueService} from './web-catalogue.service.js';
import {WebsiteController} from './website-controller.decorator.js';
import {getBookPath} from './website-paths.js';

const ALERTS_BY_CODE = {TITLE_UNTRACKED: 'We can’t order this item in. Please contact the shop.'};

/** The special-order form behind "Order in". */
@WebsiteController('/books/:id/request')
export class BookRequestsController {
  constructor(
    private readonly catalogue: WebCatalogueService,
    private readonly specialOrders: SpecialOrdersService,
    private readonly limits: ShopperLimitsService,
    private readonly renderer: PageRenderer,
  ) {}

  @Get()
  async showRequestForm(@CurrentVisit() visit: Visit, @IdParam() id: string): Promise<string> {
    return this.renderForm(visit, await this.catalogue.getTitle(visit.shop.id, id), {values: {}});
  }

  @Post()
  async submitRequest(
    @CurrentVisit() visit: Visit,
    @IdParam() id: string,
    @Body({schema: formValuesSchema}) values: FormState['values'],
  ): Promise<string> {
    const {shop} = visit;
    const title = await this.catalogue.getTitle(shop.id, id);
    const {data: form, error: formError} = shopperFormSchema.safeParse(values);
    if (formError) return this.renderForm(visit, title, buildInvalidForm(values, formError));
    try {
      await this.limits.consumeSubmission(visit, form.email);
      await this.specialOrders.createSpecialOrder({...form, shopId: shop.id, titleId: id, qty: 1, source: 'website'});
      return renderRedirect(visit, `${getBookPath(shop, id)}/request/sent`);
    } catch (error) {
      return this.renderForm(visit, title, buildRefusedForm(values, error, ALERTS_BY_CODE));
    }
  }

  @Get('sent')
  async showRequestSent(@CurrentVisit() visit: Visit, @IdParam() id: string): Promise<string> {
    const book = buildBookModel(visit.shop, await this.catalogue.getTitle(visit.shop.id, id));
    return this.renderer.renderPage(visit, {view: 'request-sent', title: 'We’ll order it for you', book});
  }

  private renderForm(visit: Visit, title: Title, form: FormState): string {
    const book = buildBookModel(visit.shop, title);
    const page = {view: 'request', title: 'Ask us to order it in', book, clientId: crypto.randomUUID()};
    return this.renderer.renderPage(visit, {...page, ...form});
  }
}
