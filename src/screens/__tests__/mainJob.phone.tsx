import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { openPhoneApp, tap, type, withDemoServer } from '@testing/phone/phoneApp';

withDemoServer();

it('a guest signs up, builds a card, finds a game at their level and joins it', async () => {
  await openPhoneApp();
  await tap('tab', 'My card');
  await tap('button', 'Sign in');
  await tap('tab', 'Sign up');
  await type('Email', 'newcomer@example.com');
  await type('Password', 'a long test password');
  await tap('checkbox', /14 or older/);
  await tap('button', 'Create account');
  await type('Nickname', '새내기');
  await tap('button', 'Save card');
  expect(await SecureStore.getItemAsync('courtmate.tokens')).toContain('refreshToken');

  await tap('tab', 'Games');
  await tap('checkbox', 'My level only');
  // Far enough off for a reminder, and open without the host's approval.
  const row = await waitFor(() => {
    const suitable = screen
      .getAllByRole('button', { name: /^Tomorrow (0[3-9]|1|2)/ })
      .find(
        (each) =>
          within(each).queryByLabelText('Instant join') && within(each).queryByText('Your level'),
      );
    expect(suitable).toBeDefined();
    return suitable;
  });
  fireEvent.press(row);
  await tap('button', 'Join game');
  await screen.findByText("You're in");
  expect(Haptics.notificationAsync).toHaveBeenCalled();
  await waitFor(() =>
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({ trigger: expect.objectContaining({ type: 'date' }) }),
    ),
  );
});
