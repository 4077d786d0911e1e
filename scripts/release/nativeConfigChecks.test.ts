import {
  checkAndroidManifest,
  checkInfoPlist,
  type AndroidManifest,
} from './nativeConfigChecks.ts';

describe('checkInfoPlist', () => {
  test('accepts background audio without a usage description', () => {
    expect(checkInfoPlist({ UIBackgroundModes: ['audio'] })).toEqual([]);
  });

  test('rejects missing background audio', () => {
    expect(checkInfoPlist({})).toEqual(['UIBackgroundModes in Info.plist must include audio']);
  });

  test('rejects a microphone usage description', () => {
    const infoPlist = { UIBackgroundModes: ['audio'], NSMicrophoneUsageDescription: 'Record' };

    expect(checkInfoPlist(infoPlist)).toEqual([
      'Info.plist must not contain NSMicrophoneUsageDescription',
    ]);
  });
});

describe('checkAndroidManifest', () => {
  function createPermission(name: string, mergeRule?: 'remove') {
    return { $: { 'android:name': `android.permission.${name}`, 'tools:node': mergeRule } };
  }

  function createAppManifest(
    ...additionalPermissions: ReturnType<typeof createPermission>[]
  ): AndroidManifest {
    const playbackService = {
      $: {
        'android:name': 'expo.modules.audio.service.AudioControlsService',
        'android:foregroundServiceType': 'mediaPlayback',
      },
    };
    return {
      'uses-permission': [
        createPermission('FOREGROUND_SERVICE'),
        createPermission('FOREGROUND_SERVICE_MEDIA_PLAYBACK'),
        ...additionalPermissions,
      ],
      application: [{ service: [playbackService] }],
    };
  }

  const storageLibraryManifest = { 'uses-permission': [createPermission('READ_EXTERNAL_STORAGE')] };

  test('accepts the playback service with its permissions', () => {
    expect(checkAndroidManifest(createAppManifest(), [])).toEqual([]);
  });

  test('rejects a missing playback service', () => {
    expect(checkAndroidManifest({ ...createAppManifest(), application: [{}] }, [])).toEqual([
      'The Android manifest must declare the mediaPlayback service expo.modules.audio.service.AudioControlsService',
    ]);
  });

  test('rejects missing foreground service permissions', () => {
    expect(checkAndroidManifest({ ...createAppManifest(), 'uses-permission': [] }, [])).toEqual([
      'The Android manifest must request android.permission.FOREGROUND_SERVICE',
      'The Android manifest must request android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    ]);
  });

  test.each([
    'RECORD_AUDIO',
    'FOREGROUND_SERVICE_MICROPHONE',
    'WRITE_EXTERNAL_STORAGE',
    'READ_MEDIA_AUDIO',
    'SYSTEM_ALERT_WINDOW',
  ])('rejects %s', (name) => {
    expect(checkAndroidManifest(createAppManifest(createPermission(name)), [])).toEqual([
      `The Android manifest must not request android.permission.${name}`,
    ]);
  });

  test('rejects a storage permission that only a library requests', () => {
    expect(checkAndroidManifest(createAppManifest(), [storageLibraryManifest])).toEqual([
      'The Android manifest must not request android.permission.READ_EXTERNAL_STORAGE',
    ]);
  });

  test('accepts a library permission that the app removes', () => {
    const appManifest = createAppManifest(createPermission('READ_EXTERNAL_STORAGE', 'remove'));

    expect(checkAndroidManifest(appManifest, [storageLibraryManifest])).toEqual([]);
  });
});
