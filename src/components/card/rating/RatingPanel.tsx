import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { attributeNames, levelNames } from '@core/card/names';
import { ATTRIBUTES } from '@core/card/types';
import type { Level } from '@core/card/types';
import type { SeatedPlayer } from '@core/games/types';
import { levelThatFelt } from '@core/ratings/confirmation';
import { MOST_STANDOUTS } from '@core/ratings/rules';
import type { RatingInput } from '@core/ratings/schemas';
import { ETIQUETTE_TAGS, LEVEL_FEELS } from '@core/ratings/types';
import type { EtiquetteTag } from '@core/ratings/types';
import { commonStrings } from '@/i18n/common';
import { tagNames } from '@/i18n/profile';
import { ratingStrings } from '@/i18n/ratings';
import { useWords } from '@/i18n/strings';
import { gap } from '@/theme';
import { Chip, ChipChoice } from '../../Chip';
import { FieldMessage } from '../../forms/Field';
import { Icon } from '../../Icon';
import { Panel, Row } from '../../Layout';
import { PositionTag, Tag } from '../../Tag';
import { Tappable } from '../../Tappable';
import { Text } from '../../Text';
import { Avatar } from '../Avatar';
import { Stars } from './Stars';

export type Opinion = Partial<Omit<RatingInput, 'rateeId'>>;

export function isStarted({ stars, tags, levelFelt, standouts }: Opinion): boolean {
  return Boolean(stars || tags?.length || levelFelt || standouts?.length);
}

function toggled<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Someone who never came was neither on time nor of any level. */
function withTag(opinion: Opinion, tag: EtiquetteTag): Opinion {
  const tags = toggled(opinion.tags ?? [], tag);
  if (tag === 'no-show' && tags.includes(tag)) return { stars: opinion.stars, tags: [tag] };
  return { ...opinion, tags: tags.filter((kept) => kept !== 'no-show') };
}

interface OpinionProps {
  opinion: Opinion;
  onChange(opinion: Opinion): void;
}

export function RatingPanel({
  player,
  opinion,
  onChange,
}: OpinionProps & { player: SeatedPlayer }): ReactElement {
  const [words, tags, common] = [
    useWords(ratingStrings),
    useWords(tagNames),
    useWords(commonStrings),
  ];
  const [open, setOpen] = useState(false);
  const name = player.concealed ? words.concealed : player.nickname;
  const canVouch = !player.concealed && !opinion.tags?.includes('no-show');
  return (
    <Panel
      role="group"
      aria-label={name}
      spacing="xs"
      ink={opinion.stars ? 'gold' : undefined}
      style={canVouch && !open && styles.folded}
    >
      <Row>
        {!player.concealed && <Avatar player={player} />}
        <Text variant="strong" grow>
          {name}
        </Text>
        {player.isSample && <Tag text={common.sample} />}
        {!player.concealed && <PositionTag position={player.position} />}
      </Row>
      <Stars
        label={words.starsFor(name)}
        value={opinion.stars}
        onChange={(stars) => onChange({ ...opinion, stars })}
      />
      <Row wrap spacing="xs">
        {ETIQUETTE_TAGS.map((tag) => (
          <Chip
            key={tag}
            label={tags[tag]}
            ink={tag === 'no-show' ? 'coral' : 'green'}
            selected={opinion.tags?.includes(tag)}
            onPress={() => onChange(withTag(opinion, tag))}
          />
        ))}
      </Row>
      {canVouch && (
        <Tappable
          label={null}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.more}
        >
          <Text variant="label" color="blue" grow>
            {words.more}
          </Text>
          <Icon name={open ? 'chevronUp' : 'chevronDown'} color="blue" />
        </Tappable>
      )}
      {canVouch && open && <Verdict level={player.level} opinion={opinion} onChange={onChange} />}
      {isStarted(opinion) && !opinion.stars && <FieldMessage error={words.needsStars} />}
    </Panel>
  );
}

function Verdict({ level, opinion, onChange }: OpinionProps & { level: Level }): ReactElement {
  const [words, skills] = [useWords(ratingStrings), useWords(attributeNames)];
  const question = words.felt(useWords(levelNames)[level]);
  const { levelFelt, standouts = [] } = opinion;
  const feels = LEVEL_FEELS.filter((feel) => levelThatFelt(level, feel));
  return (
    <>
      <Text variant="caption">{question}</Text>
      <ChipChoice
        label={question}
        value={levelFelt}
        options={feels.map((value) => ({ value, label: words[value], ink: 'blue' }))}
        onChange={(feel) =>
          onChange({ ...opinion, levelFelt: feel === levelFelt ? undefined : feel })
        }
      />
      <Text variant="caption" style={styles.next}>
        {words.standouts}
      </Text>
      <Row wrap spacing="xs" role="group" aria-label={words.standouts}>
        {ATTRIBUTES.map((name) => (
          <Chip
            key={name}
            label={skills[name]}
            ink="blue"
            selected={standouts.includes(name)}
            disabled={standouts.length === MOST_STANDOUTS && !standouts.includes(name)}
            onPress={() => onChange({ ...opinion, standouts: toggled(standouts, name) })}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  folded: { paddingBottom: gap.xs },
  more: { flexDirection: 'row', alignItems: 'center' },
  next: { paddingTop: gap.xs },
});
