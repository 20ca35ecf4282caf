import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|e2e|node_modules\/(react-native-web|react-dom))\/|^server\/(?!src\/domain\/)/;

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundleFile = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bundleArguments = ['--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'];
  const outputArguments = ['--bundle-output', bundleFile, '--sourcemap-output', `${bundleFile}.map`];
  execFileSync('npx', ['react-native', 'bundle', ...bundleArguments, ...outputArguments], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const {sources} = JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8')) as {sources: string[]};
  const forbiddenSources = sources
    .map(source => path.relative('.', source))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} release bundle contains ${forbiddenSources.join(', ')}`);

  execFileSync(HERMESC, ['-w', '-O', '-emit-binary', '-out', `${bundleFile}.hbc`, bundleFile], {stdio: 'inherit'});
  const megabytes = statSync(`${bundleFile}.hbc`).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(1)} MB of Hermes bytecode`);
}
