import type { ReactElement } from 'react';
import { canAnnounce } from '@core/games/rules';
import type { Game } from '@core/games/types';
import { useDeleteAnnouncement } from '@/api/games';
import { commonStrings } from '@/i18n/common';
import { useFormats } from '@/i18n/formats';
import { gameDetailStrings } from '@/i18n/gameDetail';
import { gameHostStrings } from '@/i18n/gameHost';
import { useWords } from '@/i18n/strings';
import { confirm } from '../../confirm';
import { Icon } from '../../Icon';
import { IconButton } from '../../IconButton';
import { Column, Panel, Row } from '../../Layout';
import { Text } from '../../Text';

/** What the host has told the roster, newest first. */
export function Announcements({ game, now }: { game: Game; now: number }): ReactElement | null {
  const words = useWords(gameDetailStrings);
  const hostWords = useWords(gameHostStrings);
  const common = useWords(commonStrings);
  const formats = useFormats();
  const erase = useDeleteAnnouncement(game.id);
  if (game.announcements.length === 0) return null;

  const askToDelete = async (id: string): Promise<void> => {
    const question = { title: hostWords.deleteAnnouncementTitle, yes: common.delete };
    if (await confirm({ ...question, destructive: true })) erase.run(id);
  };
  return (
    <Panel ink="gold">
      <Row wrap>
        <Icon name="megaphone" color="gold" />
        <Text variant="label" color="gold" role="heading">
          {words.announcements}
        </Text>
        <Text variant="caption" color="muted">
          {words.rosterOnly}
        </Text>
      </Row>
      {game.announcements.map(({ id, body, createdAt }) => (
        <Row key={id}>
          <Column spacing="none" grow>
            <Text selectable>{body}</Text>
            <Text variant="caption" color="muted">
              {formats.ago(createdAt)}
            </Text>
          </Column>
          {canAnnounce(game, now) && (
            <IconButton
              icon="trash"
              ink="muted"
              label={hostWords.deleteAnnouncement}
              onPress={() => void askToDelete(id)}
            />
          )}
        </Row>
      ))}
    </Panel>
  );
}
