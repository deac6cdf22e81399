/** Answers "can I play?" at a glance: when, how far, the level against mine, seats, and how to get in. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { levelGap } from '@core/games/rules';
import { isLive } from '@core/games/timing';
import type { GameRow, MyGameRow } from '@core/games/types';
import { openGame } from '@/api/games';
import { useMe } from '@/api/session';
import { useFormats } from '@/i18n/formats';
import { levelGapInWords } from '@/i18n/gameMatch';
import { gameRowStrings } from '@/i18n/gameRow';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/strings';
import { gap } from '@/theme';
import { Icon } from '../Icon';
import { Row, panelStyle } from '../Layout';
import { LevelTag, Tag } from '../Tag';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { SeatsMeter } from './SeatsMeter';
import { useGameWording } from './useGameWording';

type ListedGame = GameRow & Partial<MyGameRow>;

export function GameListRow({
  game,
  onPress = openGame,
}: {
  game: ListedGame;
  onPress?(game: GameRow): void;
}): ReactElement {
  const words = useWords(gameRowStrings);
  const formats = useFormats();
  const start = useGameWording().start(game);
  const { court, feeKrw, distanceM } = game;
  const facts = [
    court.name,
    words[game.format],
    court.indoor ? words.indoor : words.outdoor,
    ...(feeKrw ? [formats.won(feeKrw)] : []),
  ];

  return (
    <Tappable label={null} onPress={() => onPress(game)} style={[panelStyle, styles.row]}>
      <Row spread wrap>
        <Text variant="label" color={isLive(game.status) ? 'gold' : 'muted'}>
          {start}
        </Text>
        {distanceM !== undefined && (
          <Text variant="distance" color="muted">
            {formats.distance(distanceM)}
          </Text>
        )}
      </Row>
      <Text variant="strong" numberOfLines={2}>
        {game.title}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={2}>
        {facts.join(' · ')}
      </Text>
      <Row wrap style={styles.foot}>
        <LevelTag level={game.level} />
        <Standing game={game} />
        {isLive(game.status) && <Seats game={game} />}
      </Row>
    </Tappable>
  );
}

/** Where the viewer stands with this game; failing that, how its level compares. */
function Standing({ game }: { game: ListedGame }): ReactElement | null {
  const words = useWords(gameRowStrings);
  const language = useLanguage();
  const myLevel = useMe()?.card?.level;
  const { status, myState } = game;

  if (status === 'cancelled') return <Tag text={words.cancelled} ink="coral" />;
  if (status === 'finished') return <Tag text={words.finished} />;
  if (game.pendingCount) return <Tag text={words.requests(game.pendingCount)} ink="orange" />;
  if (myState === 'host') return <Tag text={words.host} ink="gold" />;
  if (myState === 'approved') return <Tag text={words.approved} ink="green" />;
  if (myState === 'pending') return <Tag text={words.pending} ink="orange" />;
  if (myState === 'waitlisted')
    return <Tag text={words.waitlisted(game.placeInLine ?? null)} ink="orange" />;
  if (!myLevel) return null;
  const levels = levelGap(game.level, myLevel);
  const otherInk = levels > 0 ? 'orange' : 'muted';
  return (
    <Text variant="caption" color={levels === 0 ? 'green' : otherInk}>
      {levelGapInWords(levels, language)}
    </Text>
  );
}

function Seats({ game }: { game: GameRow }): ReactElement {
  const words = useWords(gameRowStrings);
  return (
    <Row spacing="xs" style={styles.seats}>
      {game.status === 'full' ? (
        <Text variant="tag" color="coral">
          {words.full}
        </Text>
      ) : (
        <View role="img" aria-label={game.autoApprove ? words.instant : words.byApproval}>
          <Icon
            name={game.autoApprove ? 'zap' : 'hourglass'}
            color={game.autoApprove ? 'gold' : 'muted'}
            size={18}
          />
        </View>
      )}
      <SeatsMeter game={game} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2 },
  foot: { marginVertical: gap.xs, rowGap: gap.xs },
  seats: { marginLeft: 'auto' },
});
