/** The top of Game Detail: what kind of game, when, where and for how much. */
import type { ReactElement, ReactNode } from 'react';
import { cutOffOf, endOf, startOf, statusAt } from '@core/games/timing';
import type { GameRow } from '@core/games/types';
import { showToast } from '@/api/toasts';
import { openDirections } from '@/device/directions';
import { useFormats } from '@/i18n/formats';
import { gameDetailStrings } from '@/i18n/gameDetail';
import { gameRowStrings } from '@/i18n/gameRow';
import { useWords } from '@/i18n/strings';
import { Icon } from '../../Icon';
import type { IconName } from '../../Icon';
import { Column, Panel, Row } from '../../Layout';
import { LevelTag, Tag } from '../../Tag';
import { Tappable } from '../../Tappable';
import { Text } from '../../Text';
import { useGameWording } from '../useGameWording';

interface GameFactsProps {
  game: GameRow;
  distanceM?: number;
  now: number;
}

export function GameFacts({ game, distanceM, now }: GameFactsProps): ReactElement {
  const words = useWords(gameDetailStrings);
  const terms = useWords(gameRowStrings);
  const formats = useFormats();
  const start = useGameWording().start(game);
  const countdown = useCountdown(game, now);
  const { court, feeKrw } = game;
  const place = [
    distanceM !== undefined && formats.distance(distanceM),
    court.indoor ? terms.indoor : terms.outdoor,
    !feeKrw && words.noFee,
    court.addressText,
  ];
  const showTheWay = (): void =>
    void openDirections(court).then(
      (outcome) => outcome === 'copied' && showToast(words.placeCopied),
      () => showToast(words.noMapApp, 'bad'),
    );

  return (
    <Column>
      <Row wrap spacing="xs">
        <LevelTag level={game.level} />
        <Tag text={terms[game.format]} />
        {game.autoApprove ? (
          <Tag text={terms.instant} ink="gold" />
        ) : (
          <Tag text={terms.byApproval} />
        )}
        {game.seriesId !== null && <Tag text={words.weekly} />}
      </Row>
      <Text variant="headline" role="heading">
        {game.title}
      </Text>
      <Panel>
        <Fact icon="clock" main={`${start} – ${formats.clock(endOf(game))}`} detail={countdown} />
        <Fact icon="mapPin" main={court.name} detail={place.filter(Boolean).join(' · ')}>
          <Tappable label={null} onPress={showTheWay}>
            <Text variant="tag" color="blue" maxFontSizeMultiplier={1.3}>
              {words.directions}
            </Text>
          </Tappable>
        </Fact>
        {feeKrw ? (
          <Fact icon="coins" main={words.fee(formats.won(feeKrw))} detail={words.feeHint} />
        ) : null}
      </Panel>
    </Column>
  );
}

function useCountdown(game: GameRow, now: number): string {
  const words = useWords(gameDetailStrings);
  const terms = useWords(gameRowStrings);
  const formats = useFormats();
  const progress = useGameWording().progress(game, now);
  const status = statusAt(game, now);
  if (status === 'cancelled' || status === 'finished') return terms[status];
  if (now < cutOffOf(game)) return words.closesIn(formats.span(cutOffOf(game) - now));
  return now < startOf(game) ? `${words.joiningClosed} · ${progress}` : progress;
}

interface FactProps {
  icon: IconName;
  main: string;
  detail: string;
  children?: ReactNode;
}

function Fact({ icon, main, detail, children }: FactProps): ReactElement {
  return (
    <Row>
      <Icon name={icon} color="gold" />
      <Column spacing="none" grow>
        <Text variant="label">{main}</Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
