import type {Type} from '@nestjs/common';
import {NestFactory} from '@nestjs/core';
import {NodeAdapter, type NestNodeApplication} from '@nestjs/platform-node';
import {Logger} from 'nestjs-pino';
import {AppModule} from './app.module.js';
import type {Settings} from './settings/settings.js';
import {configureWebsite} from './website/configure-website.js';

/** Creates the application without listening. `extraModules` are mounted beside the product's own. */
export async function createApp(settings: Settings, extraModules: Type[] = []): Promise<NestNodeApplication> {
  const app = await NestFactory.create<NestNodeApplication>(
    AppModule.forRoot(settings, extraModules),
    new NodeAdapter({trustProxy: settings.TRUST_PROXY ?? false}),
    {bufferLogs: true, abortOnError: false, rawBody: true},
  );
  app.useLogger(app.get(Logger));
  app.useBodyParser('json', {limit: '1mb'});
  configureWebsite(app, settings);
  return app;
}
