import {strToU8, zipSync} from 'fflate';

export function uploadFile(client, contents, kind = 'titles') {
  return client.post(`/imports?kind=${kind}`).attach('file', Buffer.from(contents), 'upload');
}

export async function previewFile(client, contents, {kind = 'titles', ...options} = {}) {
  const upload = await uploadFile(client, contents, kind).expect(201);
  const preview = await client.post(`/imports/${upload.body.id}/preview`, options).expect(200);
  return preview.body;
}

export function waitUntilCompleted(client, job) {
  return vi.waitUntil(
    async () => {
      const response = await client.get('/imports');
      return response.body.items.find(item => item.id === job.id && item.status === 'completed');
    },
    {timeout: 50_000, interval: 25},
  );
}

export async function runImport(client, job) {
  await client.post(`/imports/${job.id}/start`).expect(200);
  return waitUntilCompleted(client, job);
}

export async function importFile(client, contents, options = {}) {
  return runImport(client, await previewFile(client, contents, options));
}

export async function listTitles(client, filter = 'all') {
  const response = await client.get(`/titles?filter=${filter}`).expect(200);
  return response.body.items;
}

export async function importTitles(client, contents, options = {}) {
  await importFile(client, contents, options);
  return listTitles(client);
}

export async function listRows(client, job, filter) {
  const response = await client.get(`/imports/${job.id}/rows?filter=${filter}`).expect(200);
  return response.body.items;
}

export function buildSheetXml(rows) {
  const formatCell = (value, address) =>
    typeof value === 'number'
      ? `<c r="${address}"><v>${value}</v></c>`
      : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const formatRow = (cells, rowIndex) =>
    `<row r="${rowIndex + 1}">${cells.map((value, index) => formatCell(value, 'ABCDEFGH'[index] + (rowIndex + 1))).join('')}</row>`;
  return rows.map(formatRow).join('');
}

/** Returns an XLSX file with one sheet for each argument, which is the XML of its rows. */
export function buildWorkbook(...sheets) {
  const joinSheets = format => sheets.map((_, index) => format(index + 1)).join('');
  const relationshipsUri = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const files = {
    'xl/workbook.xml': `<workbook xmlns:r="${relationshipsUri}"><sheets>${joinSheets(n => `<sheet name="Sheet${n}" sheetId="${n}" r:id="rId${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${joinSheets(n => `<Relationship Id="rId${n}" Type="${relationshipsUri}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
  };
  sheets.forEach((rowsXml, index) => {
    files[`xl/worksheets/sheet${index + 1}.xml`] = `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`;
  });
  return Buffer.from(zipSync(Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)]))));
}
