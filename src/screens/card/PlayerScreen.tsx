import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { Player } from '@core/card/types';
import { useOpenChat } from '@/api/chat';
import { codeOf } from '@/api/failure';
import { usePlayer } from '@/api/players';
import { useMe } from '@/api/session';
import { useSharePage } from '@/api/site';
import { Button } from '@/components/Button';
import { CompareSheet } from '@/components/card/CompareSheet';
import { Reputation } from '@/components/card/Reputation';
import { TwoSidedCard } from '@/components/card/TwoSidedCard';
import { PlayerPosts } from '@/components/community/PostDigest';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { QueryGap } from '@/components/lists/QueryGap';
import { useSafetyMenu } from '@/components/moderation/useSafetyMenu';
import { MenuSheet } from '@/components/Sheet';
import { Screen } from '@/components/shell/Screen';
import { commonStrings } from '@/i18n/common';
import { profileStrings } from '@/i18n/profile';
import { useWords } from '@/i18n/strings';
import { goBack, requireCard } from '@/navigation/gate';
import { OwnProfile } from './OwnProfile';

export default function PlayerScreen(): ReactElement {
  const words = useWords(profileStrings);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePlayer(id);
  const me = useMe();
  if (me?.id === id && me.card) return <OwnProfile id={id} />;
  if (query.data && codeOf(query.error) !== 'not_found')
    return <OtherProfile player={query.data} />;
  return (
    <Screen scroll title={words.player}>
      <QueryGap query={query} />
    </Screen>
  );
}

function OtherProfile({ player }: { player: Player }): ReactElement {
  const [words, common] = [useWords(profileStrings), useWords(commonStrings)];
  const sharePage = useSharePage();
  const [turns, setTurns] = useState(0);
  const [comparing, setComparing] = useState(false);
  const [menuOpen, setMenuOpen] = useState(false);
  const safety = useSafetyMenu({
    targetType: 'user',
    targetId: player.id,
    owner: player,
    onBlocked: goBack,
  });
  const chat = useOpenChat();
  const path = `/player/${player.id}`;
  const turn = (): void => setTurns(turns + 1);
  return (
    <Screen
      scroll
      title={words.player}
      actions={
        <>
          <IconButton
            icon="upload"
            label={common.share}
            onPress={() => sharePage(player.nickname, path)}
          />
          <IconButton icon="moreHorizontal" label={common.more} onPress={() => setMenuOpen(true)} />
        </>
      }
    >
      <TwoSidedCard player={player} turns={turns} onTurn={turn} />
      <Row>
        <Button
          small
          grow
          icon="chart"
          label={words.compare}
          onPress={() => setComparing(requireCard(path))}
        />
        <Button
          small
          grow
          ink="blue"
          icon="repeat"
          label={turns % 2 ? words.showFront : words.showBack}
          onPress={turn}
        />
      </Row>
      <Reputation player={player} />
      <Button
        small
        writes
        ink="blue"
        icon="messageText"
        label={words.message}
        busy={chat.isPending}
        onPress={() => chat.run({ userId: player.id, subjectType: 'direct' })}
      />
      <PlayerPosts playerId={player.id} />
      {menuOpen && (
        <MenuSheet
          title={player.nickname}
          items={safety.items}
          onClose={() => setMenuOpen(false)}
        />
      )}
      {safety.sheet}
      {comparing && <CompareSheet player={player} onClose={() => setComparing(false)} />}
    </Screen>
  );
}
