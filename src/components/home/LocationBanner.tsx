import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { searchFromDevice } from '@/api/origin';
import type { Origin } from '@/api/origin';
import { useDeviceLocation } from '@/device/location';
import { commonStrings } from '@/i18n/common';
import { homeStrings } from '@/i18n/home';
import { placeStrings } from '@/i18n/places';
import { useWords } from '@/i18n/strings';
import { gap } from '@/theme';
import { Button } from '../Button';
import { Panel } from '../Layout';
import { Text } from '../Text';

/** Says why the map is not where the player is, and asks again. */
export function LocationBanner({ origin }: { origin: Origin }): ReactElement | null {
  const words = useWords(homeStrings);
  const { retry } = useWords(commonStrings);
  const { useMyLocation: spoken } = useWords(placeStrings);
  const status = useDeviceLocation((device) => device.status);
  const denied = status === 'denied';
  if (!denied && !(status === 'failed' && origin.source === 'default')) return null;
  const label = denied ? words.allow : retry;
  return (
    <Panel ink="blue" style={styles.banner}>
      <Text variant="caption" grow>
        {(denied ? words.locationReason : words.locationLost)(origin.name)}
      </Text>
      <Button
        small
        ink="blue"
        label={label}
        spokenLabel={`${label}: ${spoken}`}
        onPress={() => void searchFromDevice()}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: gap.sm,
    paddingRight: gap.sm,
  },
});
