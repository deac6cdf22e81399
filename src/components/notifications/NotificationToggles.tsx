import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { NOTICE_TOPICS } from '@core/notifications/types';
import { useChangeNotificationSettings, useNotificationSettings } from '@/api/notifications';
import { offerReminders } from '@/api/reminders';
import { notificationPermission } from '@/device/notifications';
import { notificationStrings } from '@/i18n/notifications';
import { useWords } from '@/i18n/strings';
import { Button } from '../Button';
import { Toggle } from '../forms/Toggle';
import { Column, Panel } from '../Layout';
import { Text } from '../Text';

export function NotificationToggles(): ReactElement {
  const words = useWords(notificationStrings);
  const settings = useNotificationSettings();
  const change = useChangeNotificationSettings();
  return (
    <Column>
      {NOTICE_TOPICS.map((topic) => (
        <Toggle
          key={topic}
          label={words[topic]}
          hint={words[`${topic}Hint`]}
          value={settings[topic]}
          onChange={(on) => change.run({ [topic]: on })}
        />
      ))}
      <PermissionNote />
    </Column>
  );
}

function PermissionNote(): ReactElement | null {
  const words = useWords(notificationStrings);
  // As a query, it is asked again on the way back from the system's settings.
  const { data: permission, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: notificationPermission,
    staleTime: 0,
    networkMode: 'always',
  });
  if (!permission || permission === 'granted') return null;

  const canAsk = permission === 'undetermined';
  const ask = (): void => void offerReminders().then(() => refetch());
  return (
    <Panel>
      <Text variant="caption" color="muted">
        {canAsk ? words.askHint : words.deniedHint}
      </Text>
      {canAsk && <Button small ink="blue" label={words.allow} onPress={ask} />}
      {!canAsk && Platform.OS !== 'web' && (
        <Button
          small
          ink="blue"
          label={words.openSettings}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </Panel>
  );
}
