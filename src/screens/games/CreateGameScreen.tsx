/** Hosts a new game. With `?from=ID`, it runs that past game back. */
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { Court } from '@core/courts/types';
import { gameSchema } from '@core/games/schemas';
import type { Game } from '@core/games/types';
import { shortenText } from '@core/text';
import { gamePage, useCreateGame, useGame } from '@/api/games';
import { offerReminders } from '@/api/reminders';
import { currentMe } from '@/api/session';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { useForm } from '@/components/forms/useForm';
import { TITLE_LIMIT, freshDraft, inputOf, rematchDraft } from '@/components/games/form/draft';
import type { GameDraft } from '@/components/games/form/draft';
import {
  FIELD_OF_REFUSAL,
  GameFormFields,
  GameFormFooter,
} from '@/components/games/form/GameFormFields';
import { RepeatFields } from '@/components/games/form/RepeatFields';
import { Panel } from '@/components/Layout';
import { QueryGap } from '@/components/lists/QueryGap';
import { PlayersOnly } from '@/components/shell/PlayersOnly';
import { Screen } from '@/components/shell/Screen';
import { Text } from '@/components/Text';
import { buzz } from '@/device/touchFeedback';
import { gameFormStrings } from '@/i18n/gameForm';
import { gameRowStrings } from '@/i18n/gameRow';
import { useWords } from '@/i18n/strings';
import { accountStore, useIsRestored } from '@/storage/stores';

/** Most hosts return to the same court. */
const useLastCourt = accountStore<{ court: Court | null }>('lastCourt', { court: null });

export default function CreateGameScreen(): ReactElement {
  const words = useWords(gameFormStrings);
  const { from } = useLocalSearchParams<{ from?: string }>();
  const restored = useIsRestored(useLastCourt);
  return (
    <PlayersOnly title={words.hostTitle} pitch={words.pitch}>
      {from ? <Rematch gameId={from} /> : restored && <NewGameForm />}
    </PlayersOnly>
  );
}

function Rematch({ gameId }: { gameId: string }): ReactElement {
  const words = useWords(gameFormStrings);
  const query = useGame(gameId);
  if (query.data) return <NewGameForm past={query.data} />;
  return (
    <Screen scroll title={words.hostTitle}>
      <QueryGap query={query} />
    </Screen>
  );
}

function NewGameForm({ past }: { past?: Game }): ReactElement {
  const words = useWords(gameFormStrings);
  const terms = useWords(gameRowStrings);
  const [court, setCourt] = useState(() => past?.court ?? useLastCourt.getState().court);
  const [initialValues] = useState(() => {
    const myLevel = currentMe()?.card?.level ?? 'beginner';
    return past
      ? rematchDraft(past, myLevel, Date.now())
      : freshDraft(myLevel, court?.id, Date.now());
  });
  const suggestedTitle = ({ format }: GameDraft): string =>
    court
      ? shortenText(words.suggestedTitle(terms[format], court.name), TITLE_LIMIT - 1)
      : terms[format];

  const form = useForm({
    initialValues,
    schema: gameSchema,
    toInput: (draft) => ({
      ...inputOf(draft),
      title: draft.title.trim() || suggestedTitle(draft),
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      inviteFrom: past?.id,
    }),
    write: useCreateGame(),
    fieldOfCode: FIELD_OF_REFUSAL,
    onDone(game) {
      markSaved();
      buzz('success');
      useLastCourt.setState({ court: game.court });
      router.replace(gamePage(game.id));
      void offerReminders();
    },
  });
  const markSaved = useDiscardGuard(form.dirty);

  return (
    <Screen
      scroll
      title={words.hostTitle}
      footer={<GameFormFooter form={form} label={words.publish(form.values.weeks)} />}
    >
      {past && (
        <Panel ink="blue">
          <Text variant="caption">{words.invites(past.title)}</Text>
        </Panel>
      )}
      <GameFormFields
        form={form}
        court={court}
        onCourt={setCourt}
        suggestedTitle={suggestedTitle(form.values)}
      >
        <RepeatFields form={form} />
      </GameFormFields>
    </Screen>
  );
}
