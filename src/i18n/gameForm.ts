import type { Strings } from './strings';

export const gameFormStrings = {
  hostTitle: { en: 'Host a game', ko: '게임 열기' },
  editTitle: { en: 'Edit game', ko: '게임 수정' },
  pitch: {
    en: 'Hosts have a player card, so that others know who they will play with.',
    ko: '누구와 뛰는지 알 수 있도록, 호스트도 선수 카드가 필요해요.',
  },
  when: { en: 'Starts', ko: '시작' },
  date: { en: 'Date', ko: '날짜' },
  time: { en: 'Time', ko: '시간' },
  duration: { en: 'Length', ko: '게임 시간' },
  until: { en: (end: string) => `Until ${end}`, ko: (end: string) => `${end}까지` },
  level: { en: 'Level', ko: '레벨' },
  levelHint: {
    en: 'You can host up to one level from your own.',
    ko: '내 레벨에서 한 단계 차이까지 열 수 있어요.',
  },
  format: { en: 'Format', ko: '방식' },
  capacity: { en: 'Players', ko: '정원' },
  capacityHint: { en: 'Counting you', ko: '나 포함' },
  less: { en: (what: string) => `${what}: less`, ko: (what: string) => `${what} 줄이기` },
  more: { en: (what: string) => `${what}: more`, ko: (what: string) => `${what} 늘리기` },
  title: { en: 'Title', ko: '제목' },
  suggestedTitle: {
    en: (format: string, court: string) => `${format} at ${court}`,
    ko: (format: string, court: string) => `${court} ${format}`,
  },
  titleHint: { en: 'Leave it empty to use this one.', ko: '비워 두면 이 제목을 써요.' },
  autoApprove: { en: 'Auto-approve', ko: '자동 승인' },
  autoOn: { en: 'Players get a seat at once.', ko: '신청하면 바로 참가가 확정돼요.' },
  autoOff: { en: 'You approve each request.', ko: '신청을 하나씩 직접 승인해요.' },
  repeat: { en: 'Repeat weekly', ko: '매주 반복' },
  repeatHint: {
    en: 'Same day, time and court.',
    ko: '같은 요일, 같은 시간, 같은 코트에서 열어요.',
  },
  weeks: { en: 'Weeks', ko: '반복 횟수' },
  fee: { en: 'Fee per player in won (optional)', ko: '1인 참가비 (선택)' },
  feeHint: {
    en: 'For information only. Players pay you directly.',
    ko: '안내용이에요. 참가비는 직접 받아 주세요.',
  },
  note: { en: 'Note (optional)', ko: '안내 (선택)' },
  notePlaceholder: {
    en: 'What to bring, how to find the court…',
    ko: '준비물, 코트 찾아오는 길 등',
  },
  publish: {
    en: (count: number) => (count === 1 ? 'Publish game' : `Publish ${count} games`),
    ko: (count: number) => (count === 1 ? '게임 올리기' : `게임 ${count}개 올리기`),
  },
  invites: {
    en: (title: string) =>
      `Everyone who played “${title}” is invited. They join as anyone else does.`,
    ko: (title: string) => `“${title}”에서 함께 뛴 모두를 초대해요. 참가 신청은 각자 해요.`,
  },
  applyTo: { en: 'Apply to', ko: '적용 범위' },
  saveChanges: { en: 'Save changes', ko: '변경 내용 저장' },
  entrantsAreTold: {
    en: 'Everyone who signed up is told what changed.',
    ko: '신청한 모두에게 바뀐 내용을 알려요.',
  },
  cannotEdit: { en: 'This game cannot be edited', ko: '수정할 수 없는 게임이에요' },
  cannotEditHint: {
    en: 'Only its host can edit a game, and only until it starts.',
    ko: '호스트만, 시작 전까지만 수정할 수 있어요.',
  },
  backToGame: { en: 'Back to the game', ko: '게임으로 돌아가기' },
} satisfies Strings;
