/** The gateway with no vendor: it feeds the badges and raises notifications from the socket's frames. */
import type { Message } from '@core/chat/types';
import type { Badges } from '@core/live/frames';
import { topicOf } from '@core/notifications/types';
import type { Notice } from '@core/notifications/types';
import type { Page } from '@core/paging';
import { shortenText } from '@core/text';
import type { Push, PushGateway } from '@/device/push';
import { currentLanguage } from '@/i18n/language';
import { noticeSentence, noticeSubject } from '@/i18n/notices';
import { useBadges } from './badges';
import { queryClient } from './cache';
import { conversationPage, conversationQuery } from './chat';
import { api } from './client';
import { noticePage } from './notifications';
import { currentMe } from './session';
import { onSocket } from './socket';

const PREVIEW_LENGTH = 80;

async function pushOfMessage({ conversationId, body }: Message): Promise<Push> {
  const { other } = await queryClient.ensureQueryData(conversationQuery(conversationId));
  return {
    topic: 'messages',
    title: other.nickname,
    body: shortenText(body.replace(/\s+/g, ' '), PREVIEW_LENGTH),
    path: conversationPage(conversationId),
  };
}

/** The socket gives only the count, so the notice behind a rise is fetched. */
async function pushOfNewestNotice(): Promise<Push | undefined> {
  const [notice] = (await api.get<Page<Notice>>('/me/notifications', { limit: 1 })).items;
  if (!notice || notice.read) return undefined;
  return {
    topic: topicOf(notice.type),
    title: noticeSubject(notice, currentLanguage()),
    body: noticeSentence(notice, currentLanguage()),
    path: noticePage(notice),
  };
}

export function createLocalPush(): PushGateway {
  const receivers = new Set<(push: Push) => void>();
  let stops: (() => void)[] = [];
  let known: Badges | undefined;

  // A push that cannot be worded is skipped: its badge still shows.
  const raise = (coming: Promise<Push | undefined>): void =>
    void coming.then(
      (push) => push && receivers.forEach((receive) => receive(push)),
      () => {},
    );

  const onBadges = (badges: Badges): void => {
    useBadges.setState(badges);
    if (known && badges.notifications > known.notifications) raise(pushOfNewestNotice());
    known = badges;
  };
  const onMessage = (message: Message): void => {
    if (message.senderId !== currentMe()?.id) raise(pushOfMessage(message));
  };

  return {
    async register() {
      stops = [onSocket('badge.count', onBadges), onSocket('message.new', onMessage)];
      return null;
    },
    onReceive(receive) {
      receivers.add(receive);
      return () => void receivers.delete(receive);
    },
    async unregister() {
      for (const stop of stops) stop();
      known = undefined;
      useBadges.setState(useBadges.getInitialState());
    },
  };
}
