import {Body, Controller, Get, Patch, Post} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {Endpoint} from '../common/endpoint.decorator.js';
import {TitlePublishingService} from './title-publishing.service.js';
import {
  changedTitlesSchema,
  setTitlesOnWebSchema,
  updateWebsiteSettingsSchema,
  websiteSettingsSchema,
  type SetTitlesOnWebBody,
  type UpdateWebsiteSettingsBody,
} from './website-settings.schemas.js';
import {WebsiteSettingsService} from './website-settings.service.js';

@Controller('website')
export class WebsiteSettingsController {
  constructor(
    private readonly settings: WebsiteSettingsService,
    private readonly publishing: TitlePublishingService,
  ) {}

  @Get()
  @Endpoint({
    summary: 'Get the website settings',
    access: 'shop:read',
    response: websiteSettingsSchema,
    tags: ['Website'],
  })
  getWebsiteSettings(@CurrentActor() {shop}: Actor) {
    return this.settings.getSettings(shop);
  }

  @Patch()
  @Endpoint({
    summary: 'Change the website settings',
    access: 'website:write',
    response: websiteSettingsSchema,
    tags: ['Website', 'Shop'],
  })
  updateWebsiteSettings(
    @CurrentActor() actor: Actor,
    @Body({schema: updateWebsiteSettingsSchema}) body: UpdateWebsiteSettingsBody,
  ) {
    return this.settings.updateSettings(actor, body);
  }

  @Post('titles')
  @Endpoint({
    summary: 'Show or hide titles on the website, by id or by search and filter',
    access: 'website:write',
    response: changedTitlesSchema,
    tags: ['Titles'],
  })
  setTitlesOnWeb(@CurrentActor() actor: Actor, @Body({schema: setTitlesOnWebSchema}) body: SetTitlesOnWebBody) {
    return this.publishing.setTitlesOnWeb(actor, body);
  }
}
