import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Court, FoundCourt } from '@core/courts/types';
import { courtStrings } from '@/i18n/courts';
import { useFormats } from '@/i18n/formats';
import { useWords } from '@/i18n/strings';
import { gap } from '@/theme';
import { Column } from '../Layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

export function CourtWords({ court }: { court: Court }): ReactElement {
  const words = useWords(courtStrings);
  const facts = [court.indoor ? words.indoor : words.outdoor, court.addressText];
  return (
    <Column spacing="none" grow>
      <Text variant="strong" numberOfLines={2}>
        {court.name}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}

export function CourtLine({
  court,
  onPress,
}: {
  court: FoundCourt;
  onPress(court: Court): void;
}): ReactElement {
  const formats = useFormats();
  const { distanceM } = court;
  return (
    <Tappable label={null} onPress={() => onPress(court)} style={styles.line}>
      <CourtWords court={court} />
      {distanceM !== undefined && (
        <Text variant="distance" color="muted">
          {formats.distance(distanceM)}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: gap.md, paddingVertical: gap.xs },
});
