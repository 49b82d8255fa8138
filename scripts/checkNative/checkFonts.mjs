import {existsSync, readFileSync} from 'node:fs';

import {require as requireTypeScript} from 'tsx/cjs/api';

import {isLinked} from './reactNativeCli.mjs';
import {readXml} from './readXml.mjs';

const GRADLE_PATH = 'android/app/build.gradle';
const INFO_PLIST_PATH = 'ios/PaintballTimer/Info.plist';
const XCODE_PROJECT_PATH = 'ios/PaintballTimer.xcodeproj/project.pbxproj';
const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';
const ICON_FONT_FILE_NAME = 'MaterialDesignIcons.ttf';

/** Returns an error message for each missing link between a font in use and a native project. */
export function checkFonts(libraries) {
  const {fontFamilies} = requireTypeScript('../../src/theme/typography.ts', import.meta.url);
  const fileNames = Object.values(fontFamilies).map(fontFamily => `${fontFamily}.ttf`);
  return [
    ...checkFontFiles(fileNames),
    ...checkAndroidAssets(),
    ...checkXcodeResources(fileNames),
    ...checkIconPackage(libraries),
    ...checkInfoPlist([...fileNames, ICON_FONT_FILE_NAME]),
  ];
}

function checkFontFiles(fileNames) {
  return fileNames
    .map(fileName => `assets/fonts/${fileName}`)
    .concat(`node_modules/${ICON_PACKAGE}/fonts/${ICON_FONT_FILE_NAME}`)
    .filter(path => !existsSync(path))
    .map(path => `${path} does not exist`);
}

function checkAndroidAssets() {
  const hasAssets = /^\s*main\.assets\.srcDirs \+= "\.\.\/\.\.\/assets"/m.test(
    readFileSync(GRADLE_PATH, 'utf8'),
  );
  return hasAssets ? [] : [`${GRADLE_PATH} does not add the assets directory to main.assets.srcDirs`];
}

function checkXcodeResources(fileNames) {
  const [buildPhase] = readFileSync(XCODE_PROJECT_PATH, 'utf8').match(/isa = PBXResourcesBuildPhase;.*?};/s);
  return fileNames
    .filter(fileName => !buildPhase.includes(`/* ${fileName} in Resources */`))
    .map(fileName => `${XCODE_PROJECT_PATH} lacks ${fileName} in its Resources build phase`);
}

/** The package's own Gradle script and podspec copy its font into the app. */
function checkIconPackage(libraries) {
  return ['android', 'ios']
    .filter(platform => !isLinked(libraries, ICON_PACKAGE, platform))
    .map(platform => `${platform}: ${ICON_PACKAGE} is not autolinked`);
}

function checkInfoPlist(fileNames) {
  const [appFonts = ''] = readXml(INFO_PLIST_PATH).match(/<key>UIAppFonts<\/key>.*?<\/array>/s) ?? [];
  return fileNames
    .filter(fileName => !appFonts.includes(`<string>${fileName}</string>`))
    .map(fileName => `${INFO_PLIST_PATH} lacks ${fileName} in UIAppFonts`);
}
