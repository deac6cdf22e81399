/** One sentence for each type of notice. Korean names are followed by 님, so one particle fits them all. */
import type { Language, Phrase } from '@core/language';
import type { Notice } from '@core/notifications/types';
import { formatsFor } from './formats';
import { wordsOf } from './strings';
import type { Strings } from './strings';

const sentences = {
  someone: { en: 'A player', ko: '어떤 선수' },
  goneGame: { en: 'A game that was removed', ko: '삭제된 게임' },
  request: {
    en: (name: string) => `${name} asked to join your game.`,
    ko: (name: string) => `${name} 님이 참가를 신청했어요.`,
  },
  approval: {
    en: 'You are in: the host approved your request.',
    ko: '호스트가 승인했어요. 참가 확정!',
  },
  removed: { en: 'The host removed you from the game.', ko: '호스트가 게임에서 내보냈어요.' },
  declined: { en: 'The host declined your request.', ko: '호스트가 참가 신청을 거절했어요.' },
  offWaitlist: { en: 'The host took you off the waitlist.', ko: '호스트가 대기 명단에서 뺐어요.' },
  movedIn: { en: 'A seat opened, and you are in.', ko: '자리가 나서 참가가 확정됐어요.' },
  movedUp: {
    en: 'A seat opened. Your request is now with the host.',
    ko: '자리가 났어요. 호스트의 승인을 기다리고 있어요.',
  },
  lapse: {
    en: 'The game started before you got a seat.',
    ko: '자리를 받기 전에 게임이 시작됐어요.',
  },
  change: {
    en: (fields: string) => `The host changed the game: ${fields}.`,
    ko: (fields: string) => `게임 정보가 바뀌었어요: ${fields}`,
  },
  cancellation: { en: 'The game was cancelled.', ko: '게임이 취소됐어요.' },
  announcement: { en: 'The host posted an announcement.', ko: '호스트가 공지를 올렸어요.' },
  invitation: {
    en: (name: string) => `${name} is running it back and invited you.`,
    ko: (name: string) => `${name} 님이 한 판 더 하자고 초대했어요.`,
  },
  game_finished: {
    en: 'The game is over. Rate the players you played with.',
    ko: '게임이 끝났어요. 함께 뛴 선수들의 매너를 평가해 주세요.',
  },
  alert: {
    en: 'A game at your level opened in your alert area.',
    ko: '알림 지역에 내 레벨 게임이 열렸어요.',
  },
  comment: {
    en: (name: string) => `${name} commented on your post.`,
    ko: (name: string) => `${name} 님이 내 글에 댓글을 남겼어요.`,
  },
  reply: {
    en: (name: string) => `${name} replied to your comment.`,
    ko: (name: string) => `${name} 님이 내 댓글에 답글을 남겼어요.`,
  },
  like: {
    en: (name: string, count: number) =>
      `${name} liked your post.${count > 1 ? ` It has ${count} likes.` : ''}`,
    ko: (name: string, count: number) =>
      `${name} 님이 내 글을 좋아해요.${count > 1 ? ` 좋아요가 ${count}개예요.` : ''}`,
  },
} satisfies Strings;

const fieldNames: Record<string, Phrase> = {
  courtId: { en: 'court', ko: '코트' },
  title: { en: 'title', ko: '제목' },
  level: { en: 'level', ko: '레벨' },
  startAt: { en: 'start time', ko: '시작 시간' },
  durationMin: { en: 'length', ko: '게임 시간' },
  capacity: { en: 'number of players', ko: '정원' },
  format: { en: 'format', ko: '게임 방식' },
  note: { en: 'note', ko: '안내' },
  feeKrw: { en: 'fee', ko: '참가비' },
  autoApprove: { en: 'how players are approved', ko: '승인 방식' },
};

export function noticeSentence(notice: Notice, language: Language): string {
  const words = wordsOf(sentences, language);
  const { type, state, changed = [] } = notice;
  const name = notice.actor?.nickname ?? words.someone;
  switch (type) {
    case 'request':
    case 'invitation':
    case 'comment':
    case 'reply':
      return words[type](name);
    case 'like':
      return words.like(name, notice.count ?? 1);
    case 'change': {
      const fields = Object.entries(fieldNames).filter(([field]) => changed.includes(field));
      return words.change(fields.map(([, names]) => names[language]).join(', '));
    }
    case 'removal':
      if (state === 'pending') return words.declined;
      return state === 'waitlisted' ? words.offWaitlist : words.removed;
    case 'waitlist_move':
      return state === 'approved' ? words.movedIn : words.movedUp;
    default:
      return words[type];
  }
}

/** Which game or post it is about. The games of a weekly series differ only by their day. */
export function noticeSubject({ title, startAt }: Notice, language: Language): string {
  const name = title ?? wordsOf(sentences, language).goneGame;
  if (!startAt) return name;
  return `${name} · ${formatsFor(language).dayAndClock(startAt).replace(/ /g, '\u00A0')}`;
}
