import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

/** Packages that a library depends on but that are not part of the app, such as build tools. */
const UNSHIPPED_PACKAGE_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@(jridgewell|types)\//,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(babel-plugin-.*|commander|convert-source-map|find-up|hermes-compiler|loose-envify|metro-source-map)$/,
  /^(picocolors|plist|react-devtools-core|sf-symbols-typescript|tinyglobby|type-fest|ws|yargs)$/,
  // React Native loads these in development only.
  /^(anser|ansi-regex|pretty-format|react-refresh)$/,
  // These serve react-native-svg/css and WatermelonDB's browser and JSI modes, which the app does not use.
  /^(css-select|css-tree|@nozbe\/(lokijs|sqlite))$/,
];
const LICENSE_FILE_PATTERN = /^licen[cs]e/i;
const COPYRIGHT_PATTERN = /^[ \t]*Copyright:? (\(c\)|©|\d).*$/gim;
const TITLE_PATTERN = /^[#\s(]*(The )?(MIT|ISC) License.*$/gim;

interface Notice {
  name: string;
  license: string;
  copyright: string;
  /** Undefined when the package ships no license file. */
  text?: string;
}

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Returns the directories of the app's dependencies and of their dependencies. */
function listPackageDirectories(): string[] {
  const {packages} = readJson('package-lock.json');
  const resolveDirectory = (parentDirectory: string, name: string): string => {
    const directory = path.posix.join(parentDirectory, 'node_modules', name);
    return directory in packages ? directory : resolveDirectory(path.posix.dirname(parentDirectory), name);
  };
  // The key '' is the app itself. Iteration also visits the entries that it adds.
  const directories = new Set(['']);
  for (const directory of directories) {
    Object.keys(packages[directory].dependencies ?? {})
      .filter(name => !UNSHIPPED_PACKAGE_PATTERNS.some(pattern => pattern.test(name)))
      .forEach(name => directories.add(resolveDirectory(directory, name)));
  }
  return [...directories].slice(1);
}

/** Separates the copyright lines from the terms, and removes the line breaks inside paragraphs. */
function readLicenseFile(filePath: string): {copyright: string; text: string} {
  const content = readFileSync(filePath, 'utf8').replaceAll('\r', '');
  const paragraphs = content
    .replace(COPYRIGHT_PATTERN, '')
    .replace(TITLE_PATTERN, '')
    .replace(/^[-=]{3,}$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim());
  return {
    copyright: (content.match(COPYRIGHT_PATTERN) ?? []).map(line => line.trim()).join('\n'),
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}

function readPackageNotice(directory: string): Notice {
  const {name, license: licenseField, author} = readJson(path.join(directory, 'package.json'));
  const license = licenseField.type ?? licenseField;
  const fileName = readdirSync(directory).find(entry => LICENSE_FILE_PATTERN.test(entry));
  if (fileName) return {name, license, ...readLicenseFile(path.join(directory, fileName))};
  return {name, license, copyright: author ? `By ${author.name ?? author}` : ''};
}

function listFontNotices(): Notice[] {
  const barlowLicense = {license: 'OFL-1.1', ...readLicenseFile('assets/fonts/OFL.txt')};
  return [
    {name: 'Barlow', ...barlowLicense},
    {name: 'Barlow Condensed', ...barlowLicense},
    {name: 'Material Design Icons', license: 'Apache-2.0', copyright: 'By Pictogrammers'},
  ];
}

/** Returns the content of licenses.json. Each distinct text is stored once, and notices refer to it by index. */
export function collectLicenses() {
  const packageNotices = listPackageDirectories().map(readPackageNotice);
  const libraries = [...new Map(packageNotices.map(notice => [notice.name, notice])).values()].sort(
    (first, second) => first.name.localeCompare(second.name, 'en'),
  );
  const texts: string[] = [];

  function indexNotice({text: ownText, ...notice}: Notice) {
    const text =
      ownText ?? libraries.find(library => library.license === notice.license && library.text)?.text;
    if (!text) throw new Error(`No text found for license ${notice.license} of ${notice.name}`);
    if (!texts.includes(text)) texts.push(text);
    return {...notice, textIndex: texts.indexOf(text)};
  }

  return {fonts: listFontNotices().map(indexNotice), libraries: libraries.map(indexNotice), texts};
}
