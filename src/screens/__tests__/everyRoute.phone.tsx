import Bugsnag from '@bugsnag/expo';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';
import { everyPage } from '@testing/everyPage';
import { openPhoneApp, tap, withDemoServer } from '@testing/phone/phoneApp';

withDemoServer();
process.env.EXPO_PUBLIC_BUGSNAG_KEY = '0123456789abcdef0123456789abcdef';

it('every route draws its content, and a crash report would name only the user', async () => {
  jest.mocked(Bugsnag.isStarted).mockReturnValue(true);
  await openPhoneApp('/sign-in');
  await tap('button', 'Try a sample player');
  await screen.findByRole('tab', { name: 'Games' });
  const { api, request } = require('@/api/client');
  const call = (route, data) =>
    request({ method: route.split(' ')[0], url: route.split(' ')[1], data });

  for (const { path } of await everyPage(call)) {
    act(() => router.navigate(path));
    await waitFor(() =>
      expect({ path, loading: screen.queryAllByLabelText('Loading').length }).toEqual({
        path,
        loading: 0,
      }),
    );
    const failures = screen.queryAllByText(
      /^(Something went wrong|Could not load this|Nothing here)$/,
    );
    expect({ path, failures: failures.length }).toEqual({ path, failures: 0 });
    if (router.canDismiss()) act(() => router.dismissAll());
  }

  expect(Bugsnag.notify).not.toHaveBeenCalled();
  expect(Bugsnag.start).toHaveBeenCalledWith({
    apiKey: expect.any(String),
    enabledBreadcrumbTypes: ['state'],
  });
  expect(Bugsnag.setUser).toHaveBeenLastCalledWith((await api.get('/me')).id);
});

it('denied photo access leads to Settings on iOS; Android’s picker needs no permission', async () => {
  jest
    .mocked(ImagePicker.requestMediaLibraryPermissionsAsync)
    .mockResolvedValue({ granted: false });
  await openPhoneApp('/listing/new');
  await tap('button', /Add photos/);
  if (Platform.OS === 'ios') await tap('button', 'Open Settings');
  await waitFor(() =>
    expect(
      Platform.OS === 'ios' ? Linking.openSettings : ImagePicker.launchImageLibraryAsync,
    ).toHaveBeenCalled(),
  );
});
