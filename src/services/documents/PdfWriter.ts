import fontkit from '@pdf-lib/fontkit';
import {PDFDocument, rgb, type PDFFont, type PDFPage} from 'pdf-lib';
import type {Files, FontName, GeneratedFile} from '../../platform/Files';
import {encodeCode128} from './barcode';
import {wrapText} from './wrapText';

const FONT_NAMES = {regular: 'Inter-Regular', strong: 'Inter-SemiBold', book: 'Literata-SemiBold'} satisfies Record<
  string,
  FontName
>;
const TEXT_COLOR = rgb(0.06, 0.09, 0.16);
const SECONDARY_COLOR = rgb(0.33, 0.38, 0.46);
const RULE_COLOR = rgb(0.75, 0.79, 0.85);
const LINE_HEIGHT_RATIO = 1.45;
const CELL_GAP = 8;
/** Stands for a character that the font lacks, so that the omission is visible. */
const MISSING_GLYPH = '?';

type FontKey = keyof typeof FONT_NAMES;

/** Sizes are in points. */
export interface PageFormat {
  width: number;
  height: number;
  margin: number;
  fontSize: number;
}

export const A4_FORMAT: PageFormat = {width: 595, height: 842, margin: 48, fontSize: 10};

export interface TextStyle {
  font?: FontKey;
  size?: number;
  align?: 'left' | 'center' | 'right';
  isSecondary?: boolean;
}

export interface Cell extends TextStyle {
  text: string;
  /** The cell's share of the row's width, relative to the others. */
  flex?: number;
}

/** Writes a document from top to bottom, wrapping text and adding pages as needed. */
export class PdfWriter {
  private page: PDFPage;
  private y: number;
  private readonly characterSets = new Map<PDFFont, Set<number>>();
  /** Called at the top of each further page, to repeat a table's header. */
  private onPageAdded: (() => void) | undefined;

  private constructor(
    private readonly pdf: PDFDocument,
    private readonly fonts: Record<FontKey, PDFFont>,
    private readonly format: PageFormat,
  ) {
    this.page = pdf.addPage([format.width, format.height]);
    this.y = format.height - format.margin;
    for (const font of Object.values(fonts)) this.characterSets.set(font, new Set(font.getCharacterSet()));
  }

  static async create(files: Files, format: PageFormat): Promise<PdfWriter> {
    const pdf = await PDFDocument.create();
    pdf.registerFontkit(fontkit);
    // Subsetting drops glyphs of Inter, and pdf-lib gives contextual alternates and ligatures the wrong width.
    const options = {subset: false, features: {calt: false, liga: false}};
    const embedFont = async (key: FontKey) => pdf.embedFont(await files.readFont(FONT_NAMES[key]), options);
    return new PdfWriter(
      pdf,
      {regular: await embedFont('regular'), strong: await embedFont('strong'), book: await embedFont('book')},
      format,
    );
  }

  private get contentWidth(): number {
    return this.format.width - 2 * this.format.margin;
  }

  addSpace(height: number): void {
    this.y -= height;
  }

  writeText(text: string, style: TextStyle = {}): void {
    for (const paragraph of text.split('\n')) this.writeRow([{text: paragraph, ...style}]);
  }

  /** Writes cells side by side. A row is never split across pages. */
  writeRow(cells: Cell[]): void {
    const flexUnit =
      (this.contentWidth - CELL_GAP * (cells.length - 1)) / cells.reduce((sum, {flex = 1}) => sum + flex, 0);
    const layouts = cells.map(cell => this.layOutCell(cell, (cell.flex ?? 1) * flexUnit));
    const rowHeight = Math.max(...layouts.map(({lines, size}) => lines.length * size * LINE_HEIGHT_RATIO));
    this.reserveHeight(rowHeight);

    let cellX = this.format.margin;
    for (const {lines, font, size, width, color, alignmentRatio} of layouts) {
      lines.forEach((line, lineIndex) => {
        const x = cellX + (width - font.widthOfTextAtSize(line, size)) * alignmentRatio;
        this.page.drawText(line, {x, y: this.y - size * (1.1 + lineIndex * LINE_HEIGHT_RATIO), font, size, color});
      });
      cellX += width + CELL_GAP;
    }
    this.y -= rowHeight;
  }

  /** Writes `rows` under `columns`, whose `text` is the header. The header repeats on each page. */
  writeTable(columns: Cell[], rows: string[][]): void {
    const writeHeader = () => {
      this.writeRow(columns.map(column => ({...column, font: 'strong', isSecondary: true})));
      this.drawRule();
    };
    writeHeader();
    this.onPageAdded = writeHeader;
    for (const row of rows) {
      this.writeRow(columns.map((column, columnIndex) => ({...column, text: row[columnIndex] ?? ''})));
      this.addSpace(4);
    }
    this.onPageAdded = undefined;
    this.drawRule();
  }

  drawRule(): void {
    const {margin, width} = this.format;
    const y = this.y - 5;
    this.page.drawLine({start: {x: margin, y}, end: {x: width - margin, y}, thickness: 0.5, color: RULE_COLOR});
    this.y -= 10;
  }

  drawBarcode(text: string, height = 32): void {
    const {moduleCount, bars} = encodeCode128(text);
    const moduleWidth = Math.min(1.4, this.contentWidth / moduleCount);
    const left = (this.format.width - moduleCount * moduleWidth) / 2;
    this.reserveHeight(height);
    this.y -= height;
    for (const bar of bars) {
      this.page.drawRectangle({
        x: left + bar.x * moduleWidth,
        y: this.y,
        width: bar.width * moduleWidth,
        height,
        color: rgb(0, 0, 0),
      });
    }
  }

  /** Cuts the last page off below its content, as a till roll is. */
  trimLastPage(): void {
    const bottom = Math.max(this.y - this.format.margin, 0);
    this.page.setMediaBox(0, bottom, this.format.width, this.format.height - bottom);
  }

  writePageNumbers(): void {
    const pages = this.pdf.getPages();
    pages.forEach((page, pageIndex) => {
      const {margin} = this.format;
      page.drawText(`Page ${pageIndex + 1} of ${pages.length}`, {
        x: margin,
        y: margin / 2,
        font: this.fonts.regular,
        size: 8,
        color: SECONDARY_COLOR,
      });
    });
  }

  async createFile(name: string): Promise<GeneratedFile> {
    return {name, mimeType: 'application/pdf', bytes: await this.pdf.save()};
  }

  private layOutCell(
    {text, font: fontKey = 'regular', size = this.format.fontSize, align = 'left', isSecondary}: Cell,
    width: number,
  ) {
    const font = this.fonts[fontKey];
    const characterSet = this.characterSets.get(font);
    const drawableText = text
      .normalize()
      .replace(/\S/gu, character => (characterSet?.has(character.codePointAt(0) ?? 0) ? character : MISSING_GLYPH));
    const lines = wrapText(drawableText, line => font.widthOfTextAtSize(line, size) <= width);
    return {
      lines,
      font,
      size,
      width,
      color: isSecondary ? SECONDARY_COLOR : TEXT_COLOR,
      alignmentRatio: {left: 0, center: 0.5, right: 1}[align],
    };
  }

  private reserveHeight(height: number): void {
    if (this.y - height >= this.format.margin) return;
    this.page = this.pdf.addPage([this.format.width, this.format.height]);
    this.y = this.format.height - this.format.margin;
    this.onPageAdded?.();
  }
}
