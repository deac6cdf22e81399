/** A form field for a court: picked from the nearest, searched, tapped on the map, or added. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Court, Point } from '@core/courts/types';
import { courtStrings } from '@/i18n/courts';
import { useWords } from '@/i18n/strings';
import { colors, gap } from '@/theme';
import { Button } from '../Button';
import { FieldFrame } from '../forms/Field';
import { Icon } from '../Icon';
import { Panel } from '../Layout';
import { CourtFinder } from './CourtFinder';
import { CourtWords } from './CourtLine';
import { NewCourtForm } from './NewCourtForm';

interface CourtPickerProps {
  value: Court | null;
  onChange(court: Court): void;
  error?: string;
}

export function CourtPicker({ value, onChange, error }: CourtPickerProps): ReactElement {
  const words = useWords(courtStrings);
  const [changing, setChanging] = useState(false);
  const [adding, setAdding] = useState<{ name: string; near: Point }>();
  // Without its distance, which tells where the player is: the form may keep a draft.
  const pick = ({ id, name, lat, lng, addressText, indoor }: Court): void => {
    setChanging(false);
    setAdding(undefined);
    onChange({ id, name, lat, lng, addressText, indoor });
  };

  return (
    <FieldFrame label={words.court} error={error}>
      {value && !changing ? (
        <Panel style={styles.picked}>
          <Icon name="mapPin" color="gold" />
          <CourtWords court={value} />
          <Button
            small
            ink="blue"
            label={words.change}
            spokenLabel={words.changeCourt}
            onPress={() => setChanging(true)}
          />
        </Panel>
      ) : (
        <Panel style={error ? styles.invalid : undefined}>
          {adding ? (
            <NewCourtForm {...adding} onDone={pick} onCancel={() => setAdding(undefined)} />
          ) : (
            <CourtFinder current={value} onPick={pick} onAdd={setAdding} />
          )}
        </Panel>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  picked: { flexDirection: 'row', alignItems: 'center', paddingVertical: gap.sm },
  invalid: { borderColor: colors.coral },
});
