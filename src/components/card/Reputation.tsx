import type { ReactElement } from 'react';
import type { Player } from '@core/card/types';
import { PRAISE_TAGS } from '@core/ratings/types';
import { profileStrings, tagNames } from '@/i18n/profile';
import { useWords } from '@/i18n/strings';
import { Column, Row } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Figures } from './Figures';

/** A lone no-show tag is one person's word, so only the confirmed count is shown. */
export function Reputation({ player }: { player: Player }): ReactElement {
  const words = useWords(profileStrings);
  const names = useWords(tagNames);
  const { etiquette, gamesPlayed, recentTags } = player;
  const given = PRAISE_TAGS.filter((tag) => recentTags[tag] > 0);
  return (
    <>
      <Figures
        figures={[
          { label: words.etiquette, prefix: '★ ', value: etiquette.score.toFixed(1) },
          { label: words.games, value: gamesPlayed },
          { label: words.noShows, value: etiquette.noShowCount },
        ]}
      />
      <Column spacing="xs">
        <Text variant="label" role="heading">
          {words.reviews}
        </Text>
        <Row wrap>
          {given.map((tag) => (
            <Tag key={tag} text={`${names[tag]} ${recentTags[tag]}`} />
          ))}
          {given.length === 0 && (
            <Text variant="caption" color="muted" grow>
              {words.noReviews}
            </Text>
          )}
        </Row>
      </Column>
    </>
  );
}
