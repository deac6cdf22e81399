import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { canManage } from '@core/games/rules';
import { gameEditSchema } from '@core/games/schemas';
import type { Game, SeriesScope } from '@core/games/types';
import { gamePage, useEditGame, useGame } from '@/api/games';
import { ChipChoice } from '@/components/Chip';
import { FieldFrame } from '@/components/forms/Field';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { useForm } from '@/components/forms/useForm';
import { changesOf, draftOf } from '@/components/games/form/draft';
import {
  FIELD_OF_REFUSAL,
  GameFormFields,
  GameFormFooter,
} from '@/components/games/form/GameFormFields';
import { QueryGap } from '@/components/lists/QueryGap';
import { StateNote } from '@/components/lists/StateNote';
import { Screen } from '@/components/shell/Screen';
import { Text } from '@/components/Text';
import { gameFormStrings } from '@/i18n/gameForm';
import { gameHostStrings } from '@/i18n/gameHost';
import { useWords } from '@/i18n/strings';

export default function EditGameScreen(): ReactElement {
  const words = useWords(gameFormStrings);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGame(id);
  // If the game starts while the host is typing, the form stays and the server says why it is too late.
  const [openedAt] = useState(Date.now);
  if (query.data && canManage(query.data, openedAt)) return <EditForm game={query.data} />;
  return (
    <Screen scroll title={words.editTitle}>
      {query.data ? (
        <StateNote
          icon="lock"
          title={words.cannotEdit}
          body={words.cannotEditHint}
          actions={[{ label: words.backToGame, onPress: () => router.dismissTo(gamePage(id)) }]}
        />
      ) : (
        <QueryGap query={query} />
      )}
    </Screen>
  );
}

function EditForm({ game }: { game: Game }): ReactElement {
  const words = useWords(gameFormStrings);
  const hostWords = useWords(gameHostStrings);
  const [court, setCourt] = useState(game.court);
  const [original] = useState(() => draftOf(game));
  const form = useForm({
    initialValues: original,
    schema: gameEditSchema,
    toInput: (draft) => changesOf(draft, original),
    write: useEditGame(game.id),
    fieldOfCode: FIELD_OF_REFUSAL,
    onDone() {
      markSaved();
      router.dismissTo(gamePage(game.id));
    },
  });
  const markSaved = useDiscardGuard(form.dirty);

  return (
    <Screen
      scroll
      title={words.editTitle}
      footer={<GameFormFooter form={form} label={words.saveChanges} />}
    >
      <Text variant="caption" color="muted">
        {words.entrantsAreTold}
      </Text>
      {game.laterInSeries > 0 && (
        <FieldFrame label={words.applyTo}>
          <ChipChoice<SeriesScope>
            label={words.applyTo}
            value={form.values.scope}
            onChange={(scope) => form.set('scope', scope)}
            options={[
              { value: 'one', label: hostWords.thisGame },
              { value: 'later', label: hostWords.thisAndLater(game.laterInSeries) },
            ]}
          />
        </FieldFrame>
      )}
      <GameFormFields form={form} court={court} onCourt={setCourt} editing={game} />
    </Screen>
  );
}
