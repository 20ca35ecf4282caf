import hbs from 'hbs';
import type {Shop} from '../shops/shop.entity.js';
import type {Mail} from './mail.service.js';

export interface MailRow {
  label: string;
  /** A second, smaller line under the label. */
  detail?: string;
  value: string;
  isEmphasized?: boolean;
}

/** Every value is plain text, in which line breaks are kept. The parts appear in this order. */
export interface MailContent {
  to: string;
  subject: string;
  shop: Pick<Shop, 'name' | 'address' | 'phone'>;
  heading: string;
  paragraphs: string[];
  rows?: MailRow[];
  button?: {label: string; url: string};
  /** Small print. */
  notes?: string[];
}

// Mail clients ignore style sheets and web fonts, and some lay out only tables.
const SERIF = "font-family:Literata,Georgia,'Times New Roman',serif";
const SANS = "font-family:Inter,-apple-system,'Segoe UI',Helvetica,Arial,sans-serif";
const TABLE = 'role="presentation" cellpadding="0" cellspacing="0"';
const CELL =
  'padding:12px 0;border-top:1px solid #E2E8F0;vertical-align:top{{#if isEmphasized}};font-weight:700{{/if}}';

const {handlebars} = hbs.create();
handlebars.registerHelper(
  'multiline',
  (text: string) => new handlebars.SafeString(hbs.handlebars.escapeExpression(text).replace(/\r?\n/g, '<br>')),
);

const renderHtml = handlebars.compile<MailContent & {footer: string}>(`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>{{subject}}</title></head>
<body style="margin:0;background:#F6F3EC">
<table ${TABLE} width="100%" style="background:#F6F3EC"><tr><td align="center" style="padding:24px 12px">
<table ${TABLE} width="100%" style="max-width:560px;${SANS};font-size:16px;line-height:1.5;color:#0F172A;word-break:break-word">
<tr><td style="padding:24px 28px;background:#0F172A;border-bottom:3px solid #D4AF37;border-radius:16px 16px 0 0;${SERIF};font-size:22px;font-weight:600;color:#FFFFFF">{{shop.name}}</td></tr>
<tr><td style="padding:28px;background:#FFFFFF;border-radius:0 0 16px 16px">
<h1 style="margin:0 0 16px;${SERIF};font-size:26px;line-height:1.25;font-weight:600">{{heading}}</h1>
{{#each paragraphs}}<p style="margin:0 0 16px">{{multiline this}}</p>{{/each}}
{{#if rows}}<table ${TABLE} width="100%" style="margin:8px 0;font-size:15px">
{{#each rows}}<tr>
<td style="${CELL}">{{label}}{{#if detail}}<br><span style="font-size:13px;font-weight:400;color:#556275">{{multiline detail}}</span>{{/if}}</td>
<td align="right" style="${CELL};padding-left:16px;white-space:nowrap">{{multiline value}}</td>
</tr>{{/each}}
</table>{{/if}}
{{#if button}}<table ${TABLE} style="margin:16px 0 0"><tr><td style="background:#4F46E5;border-radius:24px">
<a href="{{button.url}}" target="_blank" style="display:inline-block;padding:12px 28px;font-weight:600;color:#FFFFFF;text-decoration:none">{{button.label}}</a>
</td></tr></table>{{/if}}
{{#each notes}}<p style="margin:16px 0 0;font-size:13px;color:#556275">{{multiline this}}</p>{{/each}}
</td></tr>
<tr><td align="center" style="padding:20px 28px;font-size:13px;color:#556275">{{footer}}</td></tr>
</table>
</td></tr></table>
</body>
</html>`);

function renderText({heading, paragraphs, rows = [], button, notes = []}: MailContent, footer: string): string {
  const table = rows
    .map(({label, detail, value}) => `${label}${detail ? ` (${detail})` : ''}${value ? `: ${value}` : ''}`)
    .join('\n');
  const link = button && `${button.label}: ${button.url}`;
  return [heading, ...paragraphs, table, link, ...notes, footer].filter(Boolean).join('\n\n');
}

/** Lays out an e-mail from a shop to a customer or supplier, with an HTML part and a text part. */
export function buildMail(content: MailContent): Mail {
  const {to, subject, shop} = content;
  const footer = [shop.name, shop.address.replace(/\s*\n\s*/g, ', '), shop.phone].filter(Boolean).join(' · ');
  return {to, subject, text: renderText(content, footer), html: renderHtml({...content, footer})};
}
