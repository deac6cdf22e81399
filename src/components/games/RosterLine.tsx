import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SeatedPlayer } from '@core/games/types';
import { useMe } from '@/api/session';
import { gameDetailStrings } from '@/i18n/gameDetail';
import { useWords } from '@/i18n/strings';
import { TOUCH_SIZE, colors, gap } from '@/theme';
import { PlayerLine } from '../card/PlayerLine';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';

type RosterLineProps = ComponentProps<typeof PlayerLine> & { player: SeatedPlayer };

export function useShownName({ concealed, nickname }: SeatedPlayer): string {
  const words = useWords(gameDetailStrings);
  return concealed ? words.concealed : nickname;
}

/** A player's row, or a placeholder for one who is blocked, hidden or deleted. */
export function RosterLine({ tag, ...line }: RosterLineProps): ReactElement {
  const words = useWords(gameDetailStrings);
  const isMe = useMe()?.id === line.player.id;
  if (!line.player.concealed)
    return <PlayerLine {...line} tag={tag ?? (isMe ? words.youTag : undefined)} />;
  return (
    <Row style={styles.line}>
      <View style={styles.blank}>
        <Icon name="eyeOff" color="muted" />
      </View>
      <Row grow wrap spacing="xs">
        <Text color="muted">{words.concealed}</Text>
        {tag ? <Tag text={tag} /> : null}
      </Row>
      {line.trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: gap.sm },
  blank: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
});
