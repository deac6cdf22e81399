import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACCESSORIES, COMPLEXIONS, HAIR_COLORS, HAIR_STYLES, JERSEY_COLORS } from '@core/card/look';
import type { Look } from '@core/card/look';
import { buzz } from '@/device/touchFeedback';
import { builderStrings, lookNames } from '@/i18n/builder';
import { useWords } from '@/i18n/strings';
import { STROKE, colors } from '@/theme';
import { complexionColors, hairColors, jerseyColors } from '@/theme/spriteColors';
import { Button } from '../../Button';
import { ChipChoice } from '../../Chip';
import { Field, FieldFrame } from '../../forms/Field';
import { Row } from '../../Layout';
import { Tappable } from '../../Tappable';
import { Text } from '../../Text';
import { Avatar } from '../Avatar';
import { changeDraft, currentDraft, useDraft } from './draft';

function changeLook(changes: Partial<Look>): void {
  buzz('pick');
  changeDraft({ look: { ...currentDraft().look, ...changes } });
}

/** Skin tone and number are who the player is, so a shuffle leaves them. */
function shuffleLook(): void {
  const anyOf = <Option,>(options: readonly Option[]): Option =>
    options[Math.floor(Math.random() * options.length)] as Option;
  const jersey = anyOf(JERSEY_COLORS);
  changeLook({
    hair: anyOf(HAIR_STYLES),
    hairColor: anyOf(HAIR_COLORS),
    accessory: anyOf(ACCESSORIES),
    jersey,
    trim: anyOf(JERSEY_COLORS.filter((color) => color !== jersey)),
  });
}

export function LookFields(): ReactElement {
  const words = useWords(builderStrings);
  const names = useWords(lookNames);
  const look = useDraft((draft) => draft.look);
  return (
    <>
      <Button small ink="blue" icon="shuffle" label={words.shuffle} onPress={shuffleLook} />
      <Tiles part="skin" options={COMPLEXIONS} draw={(skin) => swatch(complexionColors[skin])} />
      <Tiles
        part="hair"
        options={HAIR_STYLES}
        draw={(hair) => (
          <Avatar player={{ look: { ...look, hair, accessory: 'none' }, photoUrl: null }} />
        )}
      />
      <Tiles part="hairColor" options={HAIR_COLORS} draw={(color) => swatch(hairColors[color])} />
      <FieldFrame label={words.accessory}>
        <ChipChoice
          label={words.accessory}
          value={look.accessory}
          options={ACCESSORIES.map((value) => ({ value, label: names[value] }))}
          onChange={(accessory) => changeLook({ accessory })}
        />
      </FieldFrame>
      <Tiles part="jersey" options={JERSEY_COLORS} draw={(color) => swatch(jerseyColors[color])} />
      <Tiles part="trim" options={JERSEY_COLORS} draw={(color) => swatch(jerseyColors[color])} />
      <NumberField number={look.number} />
    </>
  );
}

function swatch([base, shade]: readonly string[]): ReactElement {
  return <View style={[styles.swatch, { backgroundColor: base, borderColor: shade }]} />;
}

interface TilesProps<Part extends keyof Look> {
  part: Part;
  options: readonly Look[Part][];
  draw(option: Look[Part]): ReactElement;
}

function Tiles<Part extends Exclude<keyof Look, 'number'>>({
  part,
  options,
  draw,
}: TilesProps<Part>): ReactElement {
  const label = useWords(builderStrings)[part];
  const names = useWords(lookNames);
  const chosen = useDraft(({ look }) => look[part]);
  const chosenName = (
    <Text variant="caption" color="muted">
      {names[chosen]}
    </Text>
  );
  return (
    <FieldFrame label={label} corner={chosenName}>
      <Row wrap spacing="none" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Tappable
            key={option}
            role="radio"
            label={names[option]}
            aria-checked={option === chosen}
            onPress={() => changeLook({ [part]: option })}
            style={[styles.tile, option === chosen && styles.chosen]}
          >
            {draw(option)}
          </Tappable>
        ))}
      </Row>
    </FieldFrame>
  );
}

/** Keeps the last two digits typed, so that no entry is ever wrong. */
function NumberField({ number }: { number: number }): ReactElement {
  const words = useWords(builderStrings);
  const [cleared, setCleared] = useState(false);
  return (
    <Field
      label={words.number}
      hint={words.numberHint}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      value={cleared ? '' : String(number)}
      onBlur={() => setCleared(false)}
      onChangeText={(typed) => {
        const digits = typed.normalize('NFKC').replace(/\D/g, '').slice(-2);
        setCleared(digits === '');
        if (digits) changeLook({ number: Number(digits) });
      }}
    />
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', padding: STROKE, borderWidth: STROKE, borderColor: colors.clear },
  chosen: { borderColor: colors.gold },
  swatch: { width: 36, height: 36, borderBottomWidth: 6 },
});
