import {Controller, Get, Header, Module, type Type} from '@nestjs/common';
import hbs from 'hbs';
import {Access} from '../src/common/endpoint.decorator.js';
import type {MailCatcher} from './mail-catcher.js';

const renderInbox = hbs.handlebars.compile(`<!doctype html>
<html lang="en"><meta charset="utf-8"><title>Deckle dev inbox</title>
<body style="font: 16px system-ui; max-width: 720px; margin: 32px auto">
<h1>Dev inbox</h1>
{{#each mails}}
  <h2>{{subject}}</h2><p>To {{to}}</p>
  {{#if html}}<iframe title="{{subject}}" srcdoc="{{html}}" sandbox="allow-popups allow-popups-to-escape-sandbox" width="100%" height="560"></iframe>{{/if}}
  <pre style="white-space: pre-wrap">{{text}}</pre><hr>
{{else}}<p>No mail yet.</p>{{/each}}`);

/** Returns a module that shows the caught mail at /dev/inbox. */
export function createInboxModule(mailCatcher: MailCatcher): Type {
  @Controller('dev/inbox')
  class InboxController {
    @Get()
    @Access('public')
    @Header('Content-Type', 'text/html; charset=utf-8')
    getInbox(): string {
      return renderInbox({mails: mailCatcher.mails.toReversed()});
    }
  }

  @Module({controllers: [InboxController]})
  class InboxModule {}

  return InboxModule;
}
