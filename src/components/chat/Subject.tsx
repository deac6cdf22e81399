/** What a conversation is about: a line in the list, and a link above the messages. */
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Conversation } from '@core/chat/types';
import { listingStateNames } from '@core/market/names';
import { priceInWords } from '@core/market/price';
import { chatStrings } from '@/i18n/chat';
import { formatsFor } from '@/i18n/formats';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/strings';
import { gap } from '@/theme';
import { Icon } from '../Icon';
import { Column, Row, panelStyle } from '../Layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

const ICONS = { game: 'calendar', listing: 'store' } as const;

interface SubjectProps {
  conversation: Conversation;
}

export function SubjectLine({ conversation }: SubjectProps): ReactElement | null {
  const words = useWords(chatStrings);
  const { subjectType, subject } = conversation;
  if (subjectType === 'direct') return null;
  const ink = subject ? 'blue' : 'muted';
  return (
    <Row spacing="xs">
      <Icon name={ICONS[subjectType]} color={ink} size={16} />
      <Text variant="caption" color={ink} numberOfLines={1} grow>
        {subject?.title ?? words[`${subjectType}Gone`]}
      </Text>
    </Row>
  );
}

export function SubjectLink({ conversation }: SubjectProps): ReactElement | null {
  const words = useWords(chatStrings);
  const language = useLanguage();
  const { subjectType, subjectId, subject } = conversation;
  if (subjectType === 'direct') return null;
  if (!subject) {
    return (
      <Column style={[panelStyle, styles.frame]}>
        <SubjectLine conversation={conversation} />
      </Column>
    );
  }

  const { title, startAt, priceKrw, state = 'active' } = subject;
  const facts = [
    words[subjectType],
    startAt && formatsFor(language).dayAndClock(startAt),
    priceKrw !== undefined && priceInWords(priceKrw, language),
    state !== 'active' && listingStateNames[state][language],
  ];
  return (
    <Tappable
      label={null}
      onPress={() => router.push(`/${subjectType}/${subjectId}`)}
      style={[panelStyle, styles.frame, styles.link]}
    >
      <Icon name={ICONS[subjectType]} color="blue" />
      <Column grow spacing="none">
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Icon name="chevronRight" color="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: gap.lg, marginVertical: gap.xs, paddingVertical: gap.sm },
  link: { flexDirection: 'row', alignItems: 'center', gap: gap.md },
});
