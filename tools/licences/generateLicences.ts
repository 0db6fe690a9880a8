// Writes the data of the Licences screen from the installed runtime dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

interface PackageManifest {
  license: string;
  dependencies: Record<string, string>;
}

interface Component {
  name: string;
  licence: string;
  textPath: string;
}

const OUTPUT_PATH = 'src/screens/settings/licences.json';
const LICENCE_FILE_PATTERN = /^licen[cs]e(\.md|\.txt)?$/i;

/** The standard text, which names no copyright holder, for Apache-2.0 components that ship without it. */
const APACHE_TEXT_PATH = 'node_modules/typescript/LICENSE.txt';

const FONTS: Component[] = [
  { name: 'Inter', licence: 'OFL-1.1', textPath: 'node_modules/@expo-google-fonts/inter/LICENSE_FONT' },
  { name: 'Space Grotesk', licence: 'OFL-1.1', textPath: 'node_modules/@expo-google-fonts/space-grotesk/LICENSE_FONT' },
  { name: 'Material Design Icons', licence: 'Apache-2.0', textPath: APACHE_TEXT_PATH },
];

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as PackageManifest;
}

function describePackage(name: string): Component {
  const directory = path.join('node_modules', name);
  const licence = readManifest(directory).license;
  const fileName = readdirSync(directory).find((candidate) => LICENCE_FILE_PATTERN.test(candidate));
  if (fileName) return { name, licence, textPath: path.join(directory, fileName) };
  if (licence === 'Apache-2.0') return { name, licence, textPath: APACHE_TEXT_PATH };
  throw new Error(`Package "${name}" (${licence}) has no licence file`);
}

/** Joins the lines of each paragraph, so that the text wraps to the width of the screen. */
function readReflowedText(textPath: string): string {
  return readFileSync(textPath, 'utf8')
    .replace(/^-+\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

const components = [...FONTS, ...Object.keys(readManifest('.').dependencies).map(describePackage)];
const texts = [...new Set(components.map(({ textPath }) => readReflowedText(textPath)))];
const entries = components.map(({ name, licence, textPath }) => ({
  name,
  licence,
  textIndex: texts.indexOf(readReflowedText(textPath)),
}));
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ entries, texts }, null, 2)}\n`);
