import encodeBarcode from 'jsbarcode';

interface Barcode {
  /** The width in modules, the unit of a bar's `x` and `width`. */
  moduleCount: number;
  bars: {x: number; width: number}[];
}

export function encodeCode128(text: string): Barcode {
  const target: {encodings?: {data: string}[]} = {};
  encodeBarcode(target, text, {format: 'CODE128'});
  const modules = (target.encodings ?? []).map(encoding => encoding.data).join('');
  const bars = [...modules.matchAll(/1+/g)].map(match => ({x: match.index, width: match[0].length}));
  return {moduleCount: modules.length, bars};
}
