process.env.NATIVEWIND_OS = 'web';

const {readFile} = require('node:fs/promises');
const path = require('node:path');
const postcss = require('postcss');
const tailwindcss = require('tailwindcss');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const TEXT_FONT_NAMES = ['Inter-Regular', 'Inter-Medium', 'Inter-SemiBold', 'Inter-Bold', 'Literata-SemiBold'];
const FONT_FILES = new Map([
  ...TEXT_FONT_NAMES.map(name => [name, path.join(PROJECT_ROOT, `src/assets/fonts/${name}.ttf`)]),
  [
    'MaterialDesignIcons',
    require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  ],
]);

async function buildStylesheet() {
  const from = path.join(PROJECT_ROOT, 'global.css');
  const {css} = await postcss([tailwindcss()]).process(await readFile(from), {from});
  const fontFaces = [...FONT_FILES.keys()].map(
    name => `@font-face {font-family: '${name}'; src: url(/fonts/${name}.ttf)}`,
  );
  return [...fontFaces, css].join('\n');
}

const RESOURCES = new Map([
  ['/app', {contentType: 'text/html', loadBody: () => readFile(path.join(__dirname, 'index.html'))}],
  ['/styles.css', {contentType: 'text/css', loadBody: buildStylesheet}],
  ...[...FONT_FILES].map(([name, file]) => [
    `/fonts/${name}.ttf`,
    {contentType: 'font/ttf', loadBody: () => readFile(file)},
  ]),
]);

/** Serves the preview's page, stylesheet and fonts. Returns false for any other request. */
exports.servePage = async function servePage(request, response) {
  const resource = RESOURCES.get(new URL(request.url, 'http://localhost').pathname);
  if (!resource) return false;
  const body = await resource.loadBody();
  response.writeHead(200, {'Content-Type': resource.contentType}).end(body);
  return true;
};
