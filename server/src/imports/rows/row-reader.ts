import {truncateText} from '../../common/plain-text.js';
import type {ProblemCode, RowProblem} from '../../domain/import-problems.js';
import type {ImportField} from '../../domain/imports.js';
import {LIMITS} from '../../domain/limits.js';
import {formatDecimal, getCurrencyExponent} from '../../domain/money.js';
import {isValidPercent} from '../../domain/pricing.js';
import type {FileLayout} from './file-layout.js';
import type {FileProfile} from './file-profile.js';
import {
  isCurrencyUnit,
  parseDecimal,
  scaleDecimal,
  splitNumber,
  type Decimal,
  type DecimalSeparator,
  type NumberText,
} from './parse-numbers.js';

const MAX_QUOTED_LENGTH = 60;
const YES_PATTERN = /^(y|yes|true|1|x|ja|oui|wahr|vrai)$/i;
const NO_PATTERN = /^(n|no|false|0|nein|non|falsch|faux)$/i;
/** What people and databases write in an optional cell that has no value. */
const PLACEHOLDER_PATTERN = /^([-–—]|n\/a|na|null|none)$/i;
/** Blank, or a line drawn across a report. */
const RULE_PATTERN = /^[-=_*`~\s]*$/;
const TOTAL_PATTERN = /^(grand |sub-?)?totals?:?$/i;

export interface RowContext {
  layout: FileLayout;
  profile: FileProfile;
  currency: string;
  currencySymbol: string;
  allowsMissingPrice: boolean;
}

/** Reads one row's cells as typed values. A blank or invalid cell reads as undefined, and the latter adds an error. */
export class RowReader {
  /** Reasons to refuse the row. */
  readonly errors: RowProblem[] = [];
  /** Adjustments that the user should know about. */
  readonly notices: RowProblem[] = [];

  constructor(
    readonly cells: string[],
    readonly context: RowContext,
  ) {}

  get isVerbatim(): boolean {
    return this.context.layout.source?.isVerbatim ?? false;
  }

  getCell(field: ImportField): string {
    return this.context.layout.getCell(this.cells, field);
  }

  /** Like `getCell`, for a number or code, where `n/a` means blank. */
  getValueCell(field: ImportField): string {
    const cell = this.getCell(field);
    return !this.isVerbatim && PLACEHOLDER_PATTERN.test(cell) ? '' : cell;
  }

  isTotalRow(): boolean {
    const firstCell = this.cells.find(cell => cell.trim() !== '') ?? '';
    return !this.isVerbatim && TOTAL_PATTERN.test(firstCell.trim());
  }

  addError(code: ProblemCode, field?: ImportField, detail: string | number = ''): undefined {
    this.errors.push(this.createProblem(code, field, detail));
  }

  addNotice(code: ProblemCode, field: ImportField, detail: string | number = ''): undefined {
    this.notices.push(this.createProblem(code, field, detail));
  }

  readText(field: ImportField, maxLength: number, text = this.getCell(field)): string | undefined {
    if (text.length > maxLength) this.addNotice('SHORTENED', field, maxLength);
    return truncateText(text, maxLength) || undefined;
  }

  /** Reads the text that identifies a record, which is neither optional nor shortened. */
  readName(field: ImportField, maxLength: number, text: string): string | undefined {
    if (RULE_PATTERN.test(text) && (text === '' || !this.isVerbatim)) return this.addError('MISSING_NAME', field);
    return text.length > maxLength ? this.addError('TOO_LONG', field, maxLength) : text;
  }

  readBoolean(field: ImportField): boolean | undefined {
    const cell = this.getValueCell(field);
    if (YES_PATTERN.test(cell)) return true;
    if (NO_PATTERN.test(cell)) return false;
    return cell === '' ? undefined : this.addError('NOT_YES_OR_NO', field);
  }

  readQuantity(field: ImportField, {isSigned = false} = {}): number | undefined {
    const number = this.readNumber(field, unit => unit === '');
    if (!number) return undefined;
    const {value, isExact} = scaleDecimal(number, 0);
    if (!isExact) return this.addError('NOT_WHOLE_NUMBER', field);
    return this.applySign(field, value, number.isNegative, isSigned, LIMITS.stock);
  }

  /** Reads minor units. A signed amount may be marked `CR` or `DR`, as on a statement. */
  readMoney(field: ImportField, {isSigned = false, allowsRounding = false} = {}): number | undefined {
    const {currency, currencySymbol} = this.context;
    const exponent = getCurrencyExponent(currency);
    const getCurrencyUnit = (unit: string) => (isSigned ? unit.replace(/[CD]R$/i, '') : unit);
    const isOwnCurrency = (unit: string) => ['', currency].includes(unit.toUpperCase()) || unit === currencySymbol;
    const isValidUnit = (unit: string) => isOwnCurrency(getCurrencyUnit(unit)) || isCurrencyUnit(getCurrencyUnit(unit));
    // Only yen-like and dinar-like currencies make `1,500` or `4.250` clear by themselves.
    const number = this.readNumber(field, isValidUnit, exponent === 2 ? undefined : '.');
    if (!number) return undefined;

    const {value, isExact} = scaleDecimal(number, exponent);
    if (!isExact && !allowsRounding) return this.addError('TOO_MANY_DECIMALS', field, currency);
    if (!isExact) this.addNotice('COST_ROUNDED', field, formatDecimal(value, currency));
    if (!isOwnCurrency(getCurrencyUnit(number.unit))) this.addNotice('OTHER_CURRENCY', field, currency);
    const isCredit = isSigned && /CR$/i.test(number.unit);
    return this.applySign(field, value, number.isNegative || isCredit, isSigned, LIMITS.amount);
  }

  readPercent(field: ImportField): number | undefined {
    const number = this.readNumber(field, unit => unit === '' || unit === '%');
    if (!number) return undefined;
    const percent = Number(`0${number.whole}.${number.fraction}`);
    if (number.isNegative || !isValidPercent(percent)) return this.addError('INVALID_PERCENT', field);
    // A workbook stores a cell that shows 20% as 0.2.
    const mayBeFraction = percent > 0 && percent < 1 && number.unit === '' && !this.isVerbatim;
    return mayBeFraction ? this.addError('AMBIGUOUS_PERCENT', field) : percent;
  }

  private readNumber(
    field: ImportField,
    isValidUnit: (unit: string) => boolean,
    fallbackSeparator?: DecimalSeparator,
  ): (Omit<NumberText, 'digits'> & Decimal) | undefined {
    const cell = this.getValueCell(field);
    if (cell === '') return undefined;
    const text = splitNumber(cell);
    if (!text || !isValidUnit(text.unit)) return this.addError('NOT_A_NUMBER', field);
    const {layout, profile} = this.context;
    const decimal = parseDecimal(text.digits, profile.decimalSeparator ?? (layout.source ? '.' : fallbackSeparator));
    if (decimal === 'ambiguous') return this.addError('AMBIGUOUS_NUMBER', field);
    if (!decimal) return this.addError('NOT_A_NUMBER', field);
    return {isNegative: text.isNegative, unit: text.unit, whole: decimal.whole, fraction: decimal.fraction};
  }

  private applySign(
    field: ImportField,
    value: number,
    isNegative: boolean,
    isSigned: boolean,
    max: number,
  ): number | undefined {
    if (value > max) return this.addError('NUMBER_TOO_LARGE', field);
    if (!isNegative || value === 0) return value;
    return isSigned ? -value : this.addError('NEGATIVE_NUMBER', field);
  }

  private createProblem(code: ProblemCode, field: ImportField | undefined, detail: string | number): RowProblem {
    const column = field ? this.context.layout.getHeader(field) : '';
    const value = field ? truncateText(this.getCell(field), MAX_QUOTED_LENGTH) : '';
    return {code, column, value, detail: String(detail)};
  }
}
