import { checkBundle, formatMegabytes } from './release/bundleChecks.ts';
import { checkAndroidManifest, checkInfoPlist } from './release/nativeConfigChecks.ts';
import {
  exportBundles,
  introspectNativeConfig,
  readLibraryManifests,
} from './release/releaseArtifacts.ts';

function exitOnViolations(violations: string[]): void {
  if (violations.length === 0) return;
  console.error(violations.join('\n'));
  process.exit(1);
}

const { infoPlist, appManifest } = introspectNativeConfig();
const libraryManifests = await readLibraryManifests();
exitOnViolations([
  ...checkInfoPlist(infoPlist),
  ...checkAndroidManifest(appManifest, libraryManifests),
]);
console.log(
  `Verified Info.plist, the app manifest and ${libraryManifests.length} library manifests.`,
);

console.log('Exporting the iOS and Android bundles. This takes a few minutes on a cold cache.');
const bundles = exportBundles();
for (const { platform, bytecodeBytes } of bundles) {
  console.log(`${platform}: ${formatMegabytes(bytecodeBytes)} of Hermes bytecode`);
}
exitOnViolations(bundles.flatMap(checkBundle));
console.log('Verified both bundles.');
