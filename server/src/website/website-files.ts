import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';

export const ASSETS_PATH = '/assets';
const STYLESHEET_NAMES = ['base', 'layout', 'home', 'books', 'forms', 'orders'];

/** This file runs from src/, dist/ and dist-dev/src/, under any working directory. */
function findPackageDirectory(directory: string): string {
  if (existsSync(join(directory, 'package.json'))) return directory;
  if (dirname(directory) === directory) throw new Error(`No package.json above ${import.meta.dirname}`);
  return findPackageDirectory(dirname(directory));
}

const PACKAGE_DIRECTORY = findPackageDirectory(import.meta.dirname);
export const PUBLIC_DIRECTORY = join(PACKAGE_DIRECTORY, 'public');

/** Returns the source of every template in `views/<subdirectory>`, by name. */
export function readTemplates(subdirectory: 'pages' | 'partials'): [name: string, source: string][] {
  const directory = join(PACKAGE_DIRECTORY, 'views', subdirectory);
  return readdirSync(directory).map(file => [basename(file, '.hbs'), readFileSync(join(directory, file), 'utf8')]);
}

/** Browsers cache assets for a year, so each path carries a hash of the file's content. */
export function listStylesheetPaths(): string[] {
  return STYLESHEET_NAMES.map(name => {
    const content = readFileSync(join(PUBLIC_DIRECTORY, 'styles', `${name}.css`));
    return `${ASSETS_PATH}/styles/${name}.css?v=${createHash('sha256').update(content).digest('hex').slice(0, 8)}`;
  });
}
