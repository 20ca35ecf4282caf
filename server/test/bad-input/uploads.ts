import fc from 'fast-check';
import {strToU8, zipSync} from 'fflate';
import sharp from 'sharp';
import {HOSTILE_TEXTS} from './arbitraries.js';

const BOUNDARY = 'upload-boundary';
export const MULTIPART_TYPE = `multipart/form-data; boundary=${BOUNDARY}`;

const picture = await sharp({create: {width: 4, height: 6, channels: 3, background: 'navy'}})
  .png()
  .toBuffer();
const hostileText = fc.constantFrom(...HOSTILE_TEXTS);

const fileContent = fc.oneof(
  fc.constant(picture),
  fc.uint8Array({maxLength: 200}),
  hostileText.map(text => `Title,Price,ISBN,${text}\n${text},9.99,9780306406157,${text}\nEmma,${text},,`),
  hostileText.map(text => `Name,E-mail,Balance\n${text},${text},${text}`),
  hostileText.map(text => zipSync({'xl/worksheets/sheet1.xml': strToU8(text)}, {mtime: '2020-01-01'})),
  hostileText.map(
    text =>
      `<ONIXMessage><Product><ISBN>9780306406157</ISBN><DistinctiveTitle>${text}</DistinctiveTitle></Product></ONIXMessage>`,
  ),
);

/** Truncates one value in four. */
function mixWithTruncated(arbitrary) {
  const fraction = fc.constantFrom(1, 1, 1, 0.6);
  return fc.tuple(arbitrary, fraction).map(([bytes, kept]) => bytes.subarray(0, Math.floor(bytes.length * kept)));
}

const part = fc
  .record({
    fieldName: fc.oneof({weight: 8, arbitrary: fc.constant('file')}, hostileText),
    fileName: fc.oneof(fc.constant('upload.csv'), hostileText),
    content: mixWithTruncated(fileContent.map(content => Buffer.from(content))),
  })
  .map(({fieldName, fileName, content}) => {
    const header = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${fieldName}"; filename="${fileName}"\r\n\r\n`;
    return Buffer.concat([Buffer.from(header), content, Buffer.from('\r\n')]);
  });

/** Bodies of type `MULTIPART_TYPE`: mostly one file, of any kind that some route accepts. */
export const multipartBody = mixWithTruncated(
  fc
    .oneof({weight: 6, arbitrary: fc.tuple(part)}, fc.array(part, {maxLength: 3}))
    .map(parts => Buffer.concat([...parts, Buffer.from(`--${BOUNDARY}--\r\n`)])),
);
