import {NestFactory} from '@nestjs/core';
import {NodeAdapter} from '@nestjs/platform-node';
import {DocumentBuilder, SwaggerModule} from '@nestjs/swagger';
import {writeFile} from 'node:fs/promises';
import {AppModule} from '../../src/app.module.js';
import {parseSettings} from '../../src/settings/settings.js';

// Preview mode instantiates no provider, so nothing connects to these addresses.
const settings = parseSettings({
  DATABASE_URL: 'postgres://localhost/unused',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'unused@example.com',
  PUBLIC_URL: 'http://localhost',
});
const app = await NestFactory.create(AppModule.forRoot(settings), new NodeAdapter(), {
  preview: true,
  logger: ['error'],
});
const document = SwaggerModule.createDocument(
  app,
  new DocumentBuilder()
    .setTitle('Deckle API')
    .setVersion('1')
    .addBearerAuth({type: 'http', bearerFormat: 'opaque'})
    .build(),
  {autoTagControllers: false, operationIdFactory: (_controllerName, methodName) => methodName},
);
await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
