import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import type { View } from 'react-native';
import { weakestAttribute } from '@core/card/advice';
import { attributeNames, levelNames } from '@core/card/names';
import type { Attribute, Level } from '@core/card/types';

import { usePlayer } from '@/api/players';
import { useSharePage } from '@/api/site';
import { showToast } from '@/api/toasts';
import { Button } from '@/components/Button';
import { useTallyStart } from '@/components/card/tallyStart';
import { Reputation } from '@/components/card/Reputation';
import { TwoSidedCard } from '@/components/card/TwoSidedCard';
import { PlayerPosts } from '@/components/community/PostDigest';
import { IconButton } from '@/components/IconButton';
import { Column, Panel, Row } from '@/components/Layout';
import { QueryGap } from '@/components/lists/QueryGap';
import { MenuRow } from '@/components/MenuRow';
import { MenuSheet } from '@/components/Sheet';
import { Screen } from '@/components/shell/Screen';
import { Text } from '@/components/Text';
import { shareImage } from '@/device/shareImage';
import { commonStrings } from '@/i18n/common';
import { profileStrings } from '@/i18n/profile';
import { useWords } from '@/i18n/strings';

const openBuilder = (): void => router.push('/card-builder');

export function OwnProfile({ id, tab }: { id: string; tab?: boolean }): ReactElement {
  const [words, common] = [useWords(profileStrings), useWords(commonStrings)];
  const query = usePlayer(id);
  const { data: player, refetch } = query;
  const sharePage = useSharePage();
  const card = useRef<View>(null);
  const [turns, setTurns] = useState(0);
  const [sharing, setSharing] = useState(false);
  const countFrom = useTallyStart(useCallback(() => setTurns(0), []));
  // A tab stays mounted, and co-players may have rated since it was last seen.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const turn = (): void => setTurns(turns + 1);
  const sharePicture = (title: string): void => {
    if (card.current)
      shareImage(card.current, title).catch(() => showToast(words.imageFailed, 'bad'));
  };

  return (
    <Screen
      scroll
      tab={tab}
      title={common.tabProfile}
      actions={
        <>
          {player && (
            <IconButton icon="upload" label={common.share} onPress={() => setSharing(true)} />
          )}
          <IconButton
            icon="settingsCog"
            label={words.settings}
            onPress={() => router.push('/settings')}
          />
        </>
      }
    >
      {player ? (
        <>
          <TwoSidedCard
            ref={card}
            player={player}
            turns={turns}
            onTurn={turn}
            countFrom={countFrom}
          />
          <Row>
            <Button small grow icon="pencil" label={words.edit} onPress={openBuilder} />
            <Button
              small
              grow
              ink="blue"
              icon="repeat"
              label={turns % 2 ? words.showFront : words.showBack}
              onPress={turn}
            />
          </Row>
          {player.suggestedLevel && <LevelFelt level={player.suggestedLevel} />}
          <Reputation player={player} />
        </>
      ) : (
        <QueryGap query={query} />
      )}
      <Column spacing="none">
        <MenuRow icon="calendar" label={words.myGames} onPress={() => router.push('/my-games')} />
        <MenuRow
          icon="store"
          label={words.myListings}
          onPress={() => router.push('/my-listings')}
        />
        <MenuRow
          icon="bookmark"
          label={words.savedPosts}
          onPress={() => router.push('/post-list?saved=1')}
        />
        {player && <TipsRow attribute={weakestAttribute(player.card)} />}
      </Column>
      <PlayerPosts playerId={id} />
      {sharing && player && (
        <MenuSheet
          title={common.share}
          onClose={() => setSharing(false)}
          items={[
            {
              icon: 'image',
              label: words.shareImage,
              onPress: () => sharePicture(player.nickname),
            },
            {
              icon: 'link',
              label: words.shareLink,
              onPress: () => sharePage(player.nickname, `/player/${id}`),
            },
          ]}
        />
      )}
    </Screen>
  );
}

function TipsRow({ attribute }: { attribute: Attribute }): ReactElement {
  const label = useWords(profileStrings).tips(useWords(attributeNames)[attribute]);
  return (
    <MenuRow
      icon="zap"
      label={label}
      onPress={() => {
        // From `/player/ID`, back to the tabs that are already open.
        if (router.canDismiss()) router.dismissAll();
        router.navigate(`/community?tab=tip&attribute=${attribute}`);
      }}
    />
  );
}

function LevelFelt({ level }: { level: Level }): ReactElement {
  const words = useWords(profileStrings);
  return (
    <Panel ink="orange">
      <Text variant="label" color="orange">
        {words.feltTitle}
      </Text>
      <Text>{words.felt(useWords(levelNames)[level])}</Text>
      <Button small ink="orange" label={words.changeLevel} onPress={openBuilder} />
    </Panel>
  );
}
