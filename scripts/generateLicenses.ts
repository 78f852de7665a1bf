/** Collects the licenses of the app's direct dependencies, fonts included, into assets/licenses.json. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import manifest from '../package.json';

const texts: string[] = [];

/** Joins the lines of each paragraph, so that the text wraps to a phone's width. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\r?\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

const packages = Object.keys(manifest.dependencies).map((name) => {
  const directory = path.join('node_modules', name);
  const { license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as {
    license: string;
  };
  const fileNames = readdirSync(directory).filter((fileName) => /^licen[sc]e/i.test(fileName));
  const text =
    fileNames
      .map((fileName) => unwrapParagraphs(readFileSync(path.join(directory, fileName), 'utf8')))
      .join('\n\n') || `Published under the ${license} license.`;
  if (!texts.includes(text)) texts.push(text);
  return { name, license, textIndex: texts.indexOf(text) };
});

writeFileSync('assets/licenses.json', `${JSON.stringify({ packages, texts }, null, 2)}\n`);
