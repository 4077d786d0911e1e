import withSessionSafeActivity from './withSessionSafeActivity';

test('the main Activity declares the configuration changes that would recreate it', async () => {
  const activity = {
    $: { 'android:name': '.MainActivity', 'android:configChanges': 'uiMode|locale' },
  };
  const config = withSessionSafeActivity({ name: 'Kru Corner', slug: 'kru-corner' });

  await config.mods.android.manifest({
    modResults: { manifest: { application: [{ activity: [activity] }] } },
    modRequest: {},
  });

  expect(activity.$['android:configChanges']).toBe(
    'uiMode|locale|density|fontScale|layoutDirection|navigation',
  );
});
