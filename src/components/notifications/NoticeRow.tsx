import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Notice, NoticeType } from '@core/notifications/types';
import { noticePage } from '@/api/notifications';
import { formatsFor } from '@/i18n/formats';
import { useLanguage } from '@/i18n/language';
import { noticeSentence, noticeSubject } from '@/i18n/notices';
import { notificationStrings } from '@/i18n/notifications';
import { useWords } from '@/i18n/strings';
import { TOUCH_SIZE, colors, gap, wash } from '@/theme';
import type { Ink } from '@/theme';
import { Avatar } from '../card/Avatar';
import { Icon } from '../Icon';
import type { IconName } from '../Icon';
import { Column, Row, panelStyle } from '../Layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

const MARKS: Record<NoticeType, [IconName, Ink]> = {
  request: ['user', 'gold'],
  approval: ['check', 'green'],
  removal: ['userX', 'coral'],
  waitlist_move: ['arrowUp', 'green'],
  lapse: ['hourglass', 'muted'],
  change: ['pencil', 'orange'],
  cancellation: ['close', 'coral'],
  announcement: ['megaphone', 'orange'],
  invitation: ['repeat', 'blue'],
  game_finished: ['star', 'gold'],
  alert: ['bellRing', 'blue'],
  comment: ['comment', 'blue'],
  reply: ['comment', 'blue'],
  like: ['heart', 'coral'],
};

const NAMING_THE_ACTOR: NoticeType[] = ['request', 'invitation', 'comment', 'reply'];

export function NoticeRow({ notice, fresh }: { notice: Notice; fresh: boolean }): ReactElement {
  const language = useLanguage();
  const words = useWords(notificationStrings);
  const { type, actor } = notice;
  const [icon, ink] = MARKS[type];
  return (
    <Tappable
      label={null}
      onPress={() => router.push(noticePage(notice))}
      style={[panelStyle, styles.row, fresh && styles.fresh]}
    >
      {actor && NAMING_THE_ACTOR.includes(type) ? (
        <Avatar player={actor} />
      ) : (
        <View style={[styles.mark, { backgroundColor: wash(ink) }]}>
          <Icon name={icon} color={ink} />
        </View>
      )}
      <Column grow spacing="xs">
        <Text>{noticeSentence(notice, language)}</Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {noticeSubject(notice, language)}
        </Text>
        <Row>
          {fresh && (
            <Text variant="tag" color="gold">
              {words.fresh}
            </Text>
          )}
          <Text variant="tag" color="muted">
            {formatsFor(language).ago(notice.createdAt)}
          </Text>
        </Row>
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: gap.md },
  fresh: { borderColor: colors.gold },
  mark: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
