const PLAYBACK_SERVICE_NAME = 'expo.modules.audio.service.AudioControlsService';

const REQUIRED_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
];

/** Microphone, storage and overlay permissions. */
const FORBIDDEN_PERMISSION_PATTERN =
  /\.(RECORD_AUDIO|FOREGROUND_SERVICE_MICROPHONE|\w+_EXTERNAL_STORAGE|READ_MEDIA_\w+|SYSTEM_ALERT_WINDOW)$/;

const FORBIDDEN_INFO_PLIST_KEYS = [
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
];

export type InfoPlist = { UIBackgroundModes?: string[]; [key: string]: unknown };

/** An XML element as Expo parses it, with its attributes under `$`. */
type ManifestElement = {
  $: { 'android:name': string; 'android:foregroundServiceType'?: string; 'tools:node'?: string };
};

export type AndroidManifest = {
  'uses-permission'?: ManifestElement[];
  'uses-permission-sdk-23'?: ManifestElement[];
  application?: { service?: ManifestElement[] }[];
};

/** Returns one message for each release requirement that `infoPlist` violates. */
export function checkInfoPlist(infoPlist: InfoPlist): string[] {
  const violations = FORBIDDEN_INFO_PLIST_KEYS.filter((key) => key in infoPlist).map(
    (key) => `Info.plist must not contain ${key}`,
  );
  if (!infoPlist.UIBackgroundModes?.includes('audio')) {
    violations.push('UIBackgroundModes in Info.plist must include audio');
  }
  return violations;
}

function listPermissionElements(manifest: AndroidManifest): ManifestElement[] {
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
}

function isRemovalMarker(element: ManifestElement): boolean {
  return element.$['tools:node'] === 'remove';
}

/** As Gradle merges them: the permissions of every manifest, less those that the app removes. */
function mergePermissions(
  appManifest: AndroidManifest,
  libraryManifests: readonly AndroidManifest[],
): string[] {
  const getName = (element: ManifestElement) => element.$['android:name'];
  const removedPermissions = listPermissionElements(appManifest)
    .filter(isRemovalMarker)
    .map(getName);
  const requestedPermissions = [appManifest, ...libraryManifests]
    .flatMap(listPermissionElements)
    .filter((element) => !isRemovalMarker(element))
    .map(getName);
  return [...new Set(requestedPermissions)].filter((name) => !removedPermissions.includes(name));
}

function hasPlaybackService(manifest: AndroidManifest): boolean {
  const services = manifest.application?.[0]?.service ?? [];
  return services.some(
    ({ $: attributes }) =>
      attributes['android:name'] === PLAYBACK_SERVICE_NAME &&
      attributes['android:foregroundServiceType'] === 'mediaPlayback',
  );
}

/** Returns one message for each release requirement that the merged manifest violates. */
export function checkAndroidManifest(
  appManifest: AndroidManifest,
  libraryManifests: readonly AndroidManifest[],
): string[] {
  const permissions = mergePermissions(appManifest, libraryManifests);
  const violations = [
    ...REQUIRED_PERMISSIONS.filter((name) => !permissions.includes(name)).map(
      (name) => `The Android manifest must request ${name}`,
    ),
    ...permissions
      .filter((name) => FORBIDDEN_PERMISSION_PATTERN.test(name))
      .map((name) => `The Android manifest must not request ${name}`),
  ];
  if (!hasPlaybackService(appManifest)) {
    violations.push(
      `The Android manifest must declare the mediaPlayback service ${PLAYBACK_SERVICE_NAME}`,
    );
  }
  return violations;
}
