import { Redirect, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { cardSchema } from '@core/card/schemas';
import type { Player } from '@core/card/types';
import { usePlayer, useSaveCard } from '@/api/players';
import { useMe } from '@/api/session';
import { showToast } from '@/api/toasts';
import { Button } from '@/components/Button';
import { LevelNudge } from '@/components/card/builder/Advice';
import { changeDraft, currentDraft, dropDraft, useChanges } from '@/components/card/builder/draft';
import { LiveCard } from '@/components/card/builder/LiveCard';
import { LookFields } from '@/components/card/builder/LookFields';
import { NicknameField } from '@/components/card/builder/NicknameField';
import { PhotoChoice } from '@/components/card/builder/PhotoChoice';
import { RoleFields } from '@/components/card/builder/RoleFields';
import { SkillFields } from '@/components/card/builder/SkillFields';
import { tallyFrom } from '@/components/card/tallyStart';
import { loadMotion } from '@/components/card/lazyMotion';
import { COUNT_TIME } from '@/components/card/Overall';
import { useForm } from '@/components/forms/useForm';
import { Column, Row } from '@/components/Layout';
import { usePhotoUpload } from '@/components/photos/usePhotoUpload';
import { Screen } from '@/components/shell/Screen';
import { TabStrip } from '@/components/TabStrip';
import { Text } from '@/components/Text';
import { buzz } from '@/device/touchFeedback';
import { builderStrings } from '@/i18n/builder';
import { useWords } from '@/i18n/strings';
import { continueOnboarding, goBack } from '@/navigation/gate';
import { useIsRestored } from '@/storage/stores';
import { gap, motionTimes } from '@/theme';

const SECTIONS = ['player', 'skills', 'look'] as const;
const LOWEST_OVERALL = 10;

export default function CardBuilderScreen(): ReactElement | null {
  const me = useMe();
  const restored = useIsRestored(useChanges);
  const [resets, setResets] = useState(0);
  if (!me) return <Redirect href="/sign-in" />;
  const revert = (): void => {
    dropDraft();
    setResets(resets + 1);
  };
  return restored ? <Builder key={resets} onRevert={revert} /> : null;
}

function Builder({ onRevert }: { onRevert(): void }): ReactElement {
  const words = useWords(builderStrings);
  const me = useMe();
  const [before] = useState(me?.card);
  const [resumed] = useState(
    () => Boolean(before) && Object.keys(useChanges.getState()).length > 0,
  );
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('player');
  const [firstSaved, setFirstSaved] = useState(false);
  const savedPhotoUrl = usePlayer(me?.card ? me.id : undefined).data?.photoUrl ?? null;

  const finish = ({ card }: Player): void => {
    dropDraft();
    buzz('success');
    showToast(words.saved(card.overall));
    if (!before) return setFirstSaved(true);
    tallyFrom(card.overall > before.overall ? before.overall : LOWEST_OVERALL);
    goBack();
  };
  const form = useForm({
    initialValues: { nickname: currentDraft().nickname, photo: currentDraft().photo },
    schema: cardSchema,
    toInput: (typed) => ({ ...currentDraft(), ...typed }),
    write: useSaveCard(),
    fieldOfCode: { nickname_taken: 'nickname' },
    onDone: finish,
  });

  const setField = (name: 'nickname' | 'photo', value: string | null): void => {
    form.set(name, value);
    changeDraft({ [name]: value });
  };
  const upload = usePhotoUpload((url) => setField('photo', url));
  const { photo = savedPhotoUrl } = form.values;

  // A fault opens the part of the card that holds it.
  const faulty = form.errorOf('nickname')
    ? 'player'
    : (form.errorOf('photo') ?? upload.failure)
      ? 'look'
      : null;
  const [lastFaulty, setLastFaulty] = useState(faulty);
  if (faulty !== lastFaulty) {
    setLastFaulty(faulty);
    if (faulty) setSection(faulty);
  }
  // The count-up would otherwise wait for its code. If that cannot load now, it is asked for again then.
  useEffect(() => void loadMotion().catch(() => {}), []);
  // A first card counts up here, since Home, where it leads, does not show it.
  useFocusEffect(
    useCallback(() => {
      if (!firstSaved) return undefined;
      const timer = setTimeout(continueOnboarding, COUNT_TIME + motionTimes.long);
      return () => clearTimeout(timer);
    }, [firstSaved]),
  );

  return (
    <Screen
      title={before ? words.edit : words.build}
      pinned={
        <Column spacing="none" style={styles.pinned}>
          <LiveCard
            savedPhotoUrl={savedPhotoUrl}
            countFrom={firstSaved ? LOWEST_OVERALL : undefined}
          />
          <TabStrip
            label={words.sections}
            options={SECTIONS.map((value) => ({ value, label: words[value] }))}
            value={section}
            onChange={setSection}
          />
        </Column>
      }
      footer={
        <>
          <LevelNudge />
          <Button
            writes
            label={words.save}
            busy={form.busy || firstSaved || upload.progress !== null}
            onPress={() => {
              if (faulty) setSection(faulty);
              form.submit();
            }}
          />
        </>
      }
    >
      <ScrollView
        key={section}
        contentContainerStyle={styles.body}
        keyboardShouldPersistTaps="handled"
      >
        {section === 'player' && (
          <>
            {resumed && (
              <Row>
                <Text variant="caption" color="orange" grow>
                  {words.resumed}
                </Text>
                <Button small ink="orange" label={words.revert} onPress={onRevert} />
              </Row>
            )}
            <NicknameField
              value={form.values.nickname}
              error={form.errorOf('nickname')}
              onChangeText={(nickname) => setField('nickname', nickname)}
            />
            <RoleFields />
            <Button small ink="blue" label={words.toSkills} onPress={() => setSection('skills')} />
          </>
        )}
        {section === 'skills' && (
          <>
            <SkillFields />
            <Button small ink="blue" label={words.toLook} onPress={() => setSection('look')} />
          </>
        )}
        {section === 'look' && (
          <>
            <PhotoChoice
              hasPhoto={photo !== null}
              upload={upload}
              error={form.errorOf('photo')}
              onRemove={() => setField('photo', null)}
            />
            <LookFields />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: gap.lg },
  body: { padding: gap.lg, paddingTop: gap.md, gap: gap.md },
});
