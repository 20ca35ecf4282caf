import type {Files} from '../../platform/Files';
import type {Shop} from '../api';
import {A4_FORMAT, PdfWriter} from './PdfWriter';

/** Starts an A4 document with the shop's name and address on the left, and `title` and `details` on the right. */
export async function startLetter(files: Files, shop: Shop, title: string, details: string[]): Promise<PdfWriter> {
  const writer = await PdfWriter.create(files, A4_FORMAT);
  const shopDetails = [shop.address, shop.phone, shop.taxNumber && `Tax no. ${shop.taxNumber}`].filter(Boolean);
  writer.writeRow([
    {text: shop.name, font: 'book', size: 18},
    {text: title, font: 'strong', size: 18, align: 'right'},
  ]);
  writer.writeRow([
    {text: shopDetails.join('\n'), isSecondary: true},
    {text: details.join('\n'), isSecondary: true, align: 'right'},
  ]);
  writer.addSpace(20);
  return writer;
}
