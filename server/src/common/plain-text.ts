import {compile} from 'html-to-text';

const convertHtml = compile({
  wordwrap: false,
  limits: {maxDepth: 50},
  selectors: [
    {selector: 'a', options: {ignoreHref: true}},
    {selector: 'img', format: 'skip'},
    {selector: 'ul', options: {itemPrefix: '• '}},
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map(selector => ({selector, options: {uppercase: false}})),
  ],
});

/** Returns the plain text of a description. Text without tags keeps its line breaks. */
export function convertHtmlToText(html: string): string {
  if (!/[<&]/.test(html)) return html;
  return convertHtml(/<\/?[a-z]/i.test(html) ? html : html.replaceAll('\n', '<br>')).trim();
}

/** Cuts `text` to `maxLength` UTF-16 units without splitting a surrogate pair, which PostgreSQL rejects. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
}
