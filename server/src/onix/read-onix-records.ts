import {getBOMEncoding, normalizeEncoding, TextDecoder} from '@exodus/bytes/encoding.js';
import {characterEntities} from 'character-entities';
import sax from 'sax';
import {BadRequestError} from '../common/errors.js';
import {getElementName, type ElementName} from './onix-tags.js';

const MAX_TEXT_LENGTH = 100_000;
const MAX_DEPTH = 100;
const MAX_RECORD_ELEMENT_COUNT = 100_000;
const DECLARATION_BYTE_COUNT = 200;
/** Elements that may contain XHTML. */
const MARKUP_ELEMENTS: (ElementName | undefined)[] = ['Text', 'MainDescription'];

export class OnixElement {
  readonly children: OnixElement[] = [];
  text = '';

  constructor(readonly name: ElementName | undefined) {}

  /** Returns the children that have one of `names`. */
  findAll(...names: ElementName[]): OnixElement[] {
    return this.children.filter(child => child.name && names.includes(child.name));
  }

  /** Returns the trimmed text of the first child that has one of `names`; blank if there is none. */
  getText(...names: ElementName[]): string {
    return this.findAll(...names)[0]?.text.trim() ?? '';
  }

  appendText(text: string): void {
    if (this.text.length < MAX_TEXT_LENGTH) this.text += text;
  }
}

function createDecoder(firstBytes: Buffer) {
  const declaration = firstBytes.toString('latin1', 0, DECLARATION_BYTE_COUNT);
  const declaredEncoding = /^\s*<\?xml[^>]*encoding=["']([\w-]+)/.exec(declaration)?.[1] ?? 'utf-8';
  return new TextDecoder(getBOMEncoding(firstBytes) ?? normalizeEncoding(declaredEncoding) ?? 'utf-8', {fatal: true});
}

/** Returns a parser that appends each complete Header and Product to `records`. sax never loads a DTD or an entity. */
function createParser(records: OnixElement[]): sax.SAXParser {
  const parser = sax.parser(true);
  // The ONIX 2.1 DTD defines the named characters of HTML.
  Object.assign(parser.ENTITIES, characterEntities);
  const openElements: OnixElement[] = [];
  let hasRoot = false;
  let elementCount = 0;
  const findMarkupElement = () => openElements.find(element => MARKUP_ELEMENTS.includes(element.name));
  const getLocalName = (tag: string) => tag.slice(tag.indexOf(':') + 1);
  const createNotOnixError = () => new BadRequestError('ONIX_NOT_RECOGNISED', 'root element is not ONIXMessage');

  parser.onerror = error => {
    if (!hasRoot) throw createNotOnixError();
    const details = {lineNumber: parser.line + 1};
    throw new BadRequestError('ONIX_MALFORMED', error.message.replaceAll('\n', ', '), details);
  };
  parser.onopentag = ({name}) => {
    const localName = getLocalName(name);
    if (!hasRoot && localName.toLowerCase() !== 'onixmessage') throw createNotOnixError();
    hasRoot = true;
    if (openElements.length > MAX_DEPTH || ++elementCount > MAX_RECORD_ELEMENT_COUNT) {
      parser.onerror(new Error(`record exceeds depth ${MAX_DEPTH} or ${MAX_RECORD_ELEMENT_COUNT} elements`));
    }
    const markupElement = findMarkupElement();
    markupElement?.appendText(`<${localName}>`);
    const element = new OnixElement(markupElement ? undefined : getElementName(localName));
    if (element.name && openElements.length > 1) openElements.at(-1)?.children.push(element);
    openElements.push(element);
  };
  const appendText = (text: string) => {
    const element = openElements.at(-1);
    if (element?.name) element.appendText(text);
    else findMarkupElement()?.appendText(text.replaceAll('&', '&amp;').replaceAll('<', '&lt;'));
  };
  parser.ontext = appendText;
  parser.oncdata = appendText;
  parser.onclosetag = name => {
    const element = openElements.pop();
    if (!parser.tag.isSelfClosing) findMarkupElement()?.appendText(`</${getLocalName(name)}>`);
    if (element && openElements.length === 1) {
      records.push(element);
      elementCount = 0;
    }
  };
  parser.onend = () => {
    if (!hasRoot) throw createNotOnixError();
  };
  return parser;
}

/** Yields the children of an ONIX message's root one at a time, in constant memory. */
export async function* readOnixRecords(chunks: AsyncIterable<Buffer>): AsyncGenerator<OnixElement> {
  const records: OnixElement[] = [];
  const parser = createParser(records);
  let decoder: ReturnType<typeof createDecoder> | undefined;
  for await (const chunk of chunks) {
    decoder ??= createDecoder(chunk);
    parser.write(decodeChunk(decoder, chunk));
    yield* records.splice(0);
  }
  parser.close();
}

function decodeChunk(decoder: ReturnType<typeof createDecoder>, chunk: Buffer): string {
  try {
    return decoder.decode(chunk, {stream: true});
  } catch {
    throw new BadRequestError('ONIX_WRONG_ENCODING', `file is not valid ${decoder.encoding}`);
  }
}
