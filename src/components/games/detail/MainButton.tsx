/** Game Detail's one main button. Its label is always the truth: what a tap does, or why there is nothing to tap. */
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { gamePage, useFinishGame } from '@/api/games';
import { useSharePage } from '@/api/site';
import { gameJoinStrings } from '@/i18n/gameJoin';
import { gameRowStrings } from '@/i18n/gameRow';
import { useWords } from '@/i18n/strings';
import { STROKE, colors, gap, wash } from '@/theme';
import type { Ink } from '@/theme';
import { Button } from '../../Button';
import { confirm } from '../../confirm';
import { Icon } from '../../Icon';
import type { IconName } from '../../Icon';
import { Tappable } from '../../Tappable';
import { Text } from '../../Text';
import { SeatedBeat } from './SeatedBeat';
import type { ShownGame } from './shownGame';
import type { Stance } from './stance';
import type { Joining } from './useJoining';

interface MainButtonProps {
  game: ShownGame;
  stance: Stance;
  joining: Joining;
}

export function MainButton({ game, stance, joining }: MainButtonProps): ReactElement {
  const words = useWords(gameJoinStrings);
  const states = useWords(gameRowStrings);
  const sharePage = useSharePage();

  switch (stance) {
    case 'join':
      return (
        <Button
          grow
          writes
          label={game.autoApprove ? words.join : words.request}
          busy={joining.busy}
          onPress={() => void joining.join({ waitlist: false })}
        />
      );
    case 'invite':
      return (
        <Button
          grow
          icon="upload"
          label={words.invite}
          onPress={() => sharePage(game.title, gamePage(game.id))}
        />
      );
    case 'finish':
      return <FinishButton gameId={game.id} />;
    case 'rate':
      return (
        <Button
          grow
          icon="star"
          label={words.rate}
          onPress={() => router.push(`${gamePage(game.id)}/rate`)}
        />
      );
    case 'host':
      return <Verdict label={states.host} ink="gold" icon="crown" />;
    case 'approved':
      return <Verdict label={states.approved} ink="green" icon="check" beat={joining.justSeated} />;
    case 'pending':
      return <Verdict label={states.pending} ink="orange" />;
    case 'waitlisted':
      return <Verdict label={states.waitlisted(game.placeInLine ?? null)} ink="orange" />;
    case 'full':
    case 'cancelled':
    case 'finished':
      return <Verdict label={states[stance]} />;
    default:
      return <Verdict label={words[stance]} />;
  }
}

function FinishButton({ gameId }: { gameId: string }): ReactElement {
  const words = useWords(gameJoinStrings);
  const finish = useFinishGame(gameId);
  const ask = async (): Promise<void> => {
    if (await confirm({ title: words.finishTitle, body: words.finishBody, yes: words.finishYes }))
      finish.run();
  };
  return (
    <Button
      grow
      writes
      icon="flag"
      label={words.finish}
      busy={finish.isPending}
      onPress={() => void ask()}
    />
  );
}

interface VerdictProps {
  label: string;
  ink?: Ink;
  icon?: IconName;
  beat?: boolean;
}

/** The button while it is off: flat, and in the colour of its news. */
function Verdict({ label, ink, icon, beat }: VerdictProps): ReactElement {
  return (
    <Tappable
      label={null}
      disabled
      aria-live="polite"
      style={[styles.verdict, ink && { borderColor: colors[ink], backgroundColor: wash(ink) }]}
    >
      {icon && <Icon name={icon} color={ink} />}
      <Text variant="heading" color={ink ?? 'muted'} center style={styles.label}>
        {label}
      </Text>
      {beat && <SeatedBeat />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  verdict: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs,
    padding: gap.xs,
    borderWidth: STROKE,
    borderColor: colors.line,
  },
  label: { flexShrink: 1 },
});
