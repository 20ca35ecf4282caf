import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import postcss from 'postcss';
import {cssToReactNativeRuntime} from 'react-native-css-interop/css-to-rn/index.js';
import tailwindcss, {type Config} from 'tailwindcss';
import ts from 'typescript';

// Fails on a Tailwind class that works in the browser preview but does nothing, or something else, on a device.

/** NativeWind applies these variants to every element, or needs a pointer for them. */
const UNSUPPORTED_VARIANT_PATTERN = /(^|:)(first|last|odd|even|focus-visible|hover|before|after):/;
const CLASS_HOLDER_PATTERN = /(class(name|es)?)$/i;

/** Returns the words of the string literals that can become the value of `node`. */
function collectWords(node: ts.Node): string[] {
  if (ts.isStringLiteralLike(node)) return node.text.split(/\s+/);
  if (ts.isTemplateExpression(node)) {
    const spanWords = node.templateSpans.flatMap(span => [
      ...collectWords(span.expression),
      ...span.literal.text.split(/\s+/),
    ]);
    return [...node.head.text.split(/\s+/), ...spanWords];
  }
  if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse].flatMap(collectWords);
  if (ts.isObjectLiteralExpression(node)) return node.properties.flatMap(collectWords);
  if (ts.isPropertyAssignment(node)) return collectWords(node.initializer);
  if (ts.isJsxExpression(node) || ts.isParenthesizedExpression(node))
    return node.expression ? collectWords(node.expression) : [];
  return [];
}

/** Returns the classes in attributes, properties and variables whose name ends in `class`, `classes` or `className`. */
function collectClasses(node: ts.Node): string[] {
  const isHolder = ts.isJsxAttribute(node) || ts.isPropertyAssignment(node) || ts.isVariableDeclaration(node);
  if (isHolder && node.initializer && CLASS_HOLDER_PATTERN.test(node.name.getText()))
    return collectWords(node.initializer);
  return node.getChildren().flatMap(collectClasses);
}

const fileByClass = new Map<string, string>();
for (const file of readdirSync('src', {recursive: true, encoding: 'utf8'}).filter(name => /\.tsx?$/.test(name))) {
  const source = ts.createSourceFile(file, readFileSync(`src/${file}`, 'utf8'), ts.ScriptTarget.Latest, true);
  for (const className of collectClasses(source).filter(Boolean)) fileByClass.set(className, `src/${file}`);
}

process.env.NATIVEWIND_OS = 'ios';
const config = createRequire(import.meta.url)('../../tailwind.config.js') as Config;
const content = [{raw: [...fileByClass.keys()].join(' ')}];
const {css} = await postcss([tailwindcss({...config, content})]).process('@tailwind utilities;', {from: undefined});
const {rules = {}} = cssToReactNativeRuntime(css, {inlineRem: 16});

function hasNativeEffect(className: string): boolean {
  const {n: normal = [], i: important = [], warnings = []} = rules[className] ?? {};
  const hasDeclaration = [...normal, ...important].some(rule => rule.d?.length);
  return hasDeclaration && warnings.length === 0 && !UNSUPPORTED_VARIANT_PATTERN.test(className);
}

const ineffectiveClasses = [...fileByClass].filter(([className]) => !hasNativeEffect(className));
for (const [className, file] of ineffectiveClasses)
  console.error(`${file}: class ${className} does not work on a device`);
console.log(`${fileByClass.size - ineffectiveClasses.length} of ${fileByClass.size} classes work on a device`);
process.exitCode = ineffectiveClasses.length > 0 ? 1 : 0;
