import { STRIKES_TO_SUSPEND } from '@core/moderation/strikes';
import type { Strings } from './strings';

export const moderationStrings = {
  title: { en: 'Reports', ko: '신고 관리' },
  open: { en: 'Open', ko: '대기 중' },
  decided: { en: 'Decided', ko: '처리됨' },
  staffOnly: { en: 'This page is for moderators.', ko: '운영진만 볼 수 있는 페이지예요.' },
  noneOpen: { en: 'The queue is clear', ko: '대기 중인 신고가 없어요' },
  noneOpenHint: {
    en: 'New reports appear here, oldest first.',
    ko: '새 신고는 오래된 순서로 여기에 나와요.',
  },
  noneDecided: { en: 'No decisions yet', ko: '아직 처리한 신고가 없어요' },
  noneDecidedHint: {
    en: 'Each decision is listed here, where it can be undone.',
    ko: '처리한 신고는 여기에서 확인하고 되돌릴 수 있어요.',
  },
  reason: { en: 'Reason', ko: '신고 사유' },
  reasonErased: { en: 'Erased with the reporter’s account.', ko: '신고자가 탈퇴해서 지워졌어요.' },
  photo: {
    en: (place: number) => `Reported photo ${place}`,
    ko: (place: number) => `신고된 사진 ${place}`,
  },
  noCard: { en: 'An account with no card', ko: '카드가 없는 계정' },
  strikes: {
    en: (count: number) => `Strikes ${count}/${STRIKES_TO_SUSPEND}`,
    ko: (count: number) => `조치 ${count}/${STRIKES_TO_SUSPEND}`,
  },
  suspended: { en: 'Suspended', ko: '정지됨' },
  view: { en: 'Open in the app', ko: '원문 보기' },
  hide: { en: 'Hide', ko: '숨기기' },
  dismiss: { en: 'Dismiss', ko: '기각' },
  undo: { en: 'Undo', ko: '되돌리기' },
  hideTitle: { en: 'Hide this?', ko: '숨길까요?' },
  cancelsGame: {
    en: 'Hiding a game cancels it. Undo shows it again, but it stays cancelled.',
    ko: '게임을 숨기면 취소돼요. 되돌리면 다시 보이지만 취소는 그대로예요.',
  },
  suspends: {
    en: 'This suspends the player and takes them out of their upcoming games. Undo lifts the suspension, but does not bring the games back.',
    ko: '이번 조치로 계정이 정지되고 예정된 게임에서 모두 빠져요. 되돌리면 정지는 풀리지만 게임은 복구되지 않아요.',
  },
  hidden: { en: 'Hidden.', ko: '숨겼어요.' },
  dismissed: { en: 'Dismissed.', ko: '기각했어요.' },
  reopened: {
    en: 'Undone. The report is open again.',
    ko: '되돌렸어요. 신고가 다시 대기 중이에요.',
  },
  hiddenBy: { en: (name: string) => `Hidden by ${name}`, ko: (name: string) => `숨김 · ${name}` },
  dismissedBy: {
    en: (name: string) => `Dismissed by ${name}`,
    ko: (name: string) => `기각 · ${name}`,
  },
  aModerator: { en: 'a moderator', ko: '운영진' },
} satisfies Strings;
