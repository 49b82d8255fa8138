// Checks the phone builds as far as that is possible without Xcode or the Android SDK.
import {buildBundle} from './checkNative/buildBundle.mjs';
import {checkBundle, formatMegabytes} from './checkNative/checkBundle.mjs';
import {checkFonts} from './checkNative/checkFonts.mjs';
import {checkPermissions} from './checkNative/checkPermissions.mjs';
import {listLinkedLibraries} from './checkNative/reactNativeCli.mjs';

const libraries = await listLinkedLibraries();
const bundles = await Promise.all([buildBundle('android'), buildBundle('ios')]);
for (const {platform, bytecodeSizeBytes, sourcePaths} of bundles) {
  console.log(
    `${platform}: ${formatMegabytes(bytecodeSizeBytes)} of bytecode, ${sourcePaths.length} modules`,
  );
}

const errors = [
  ...bundles.flatMap(bundle => checkBundle(bundle, libraries)),
  ...checkPermissions(libraries),
  ...checkFonts(libraries),
];
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The bundle, autolinking, permission and font checks passed.');
}
