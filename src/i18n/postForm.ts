import type { Strings } from './strings';

export const postFormStrings = {
  newPost: { en: 'New post', ko: '새 글' },
  editPost: { en: 'Edit post', ko: '글 수정' },
  pitch: {
    en: 'Review a game, share a tip, or find players.',
    ko: '후기와 팁을 나누고, 같이 뛸 사람도 찾아보세요.',
  },
  tab: { en: 'Tab', ko: '게시판' },
  skill: { en: 'Skill (optional)', ko: '능력치 (선택)' },
  title: { en: 'Title', ko: '제목' },
  body: { en: 'Body', ko: '내용' },
  reviewPrompt: {
    en: 'How were the court, the level and the people?',
    ko: '코트 상태, 게임 수준, 분위기는 어땠나요?',
  },
  tipPrompt: {
    en: 'What did you practise, and what changed?',
    ko: '무엇을 연습했고, 어떻게 달라졌나요?',
  },
  freePrompt: { en: 'Anything about basketball.', ko: '농구 이야기라면 무엇이든 좋아요.' },
  photos: { en: 'Photos', ko: '사진' },
  game: { en: 'Game (optional)', ko: '게임 (선택)' },
  attach: { en: 'Attach a game', ko: '게임 연결하기' },
  detach: { en: 'Remove the game', ko: '게임 빼기' },
  reviewGameHint: {
    en: 'Attach a game that you played, and your review is marked as first-hand.',
    ko: '직접 뛴 게임을 연결하면 후기에 참가 표시가 붙어요.',
  },
  gameHint: {
    en: 'Readers see its open seats and can join from your post.',
    ko: '읽는 사람이 남은 자리를 보고 바로 신청할 수 있어요.',
  },
  upcoming: { en: 'Upcoming', ko: '예정' },
  past: { en: 'Past', ko: '지난 게임' },
  noGames: {
    en: 'Games that you host or join appear here.',
    ko: '내가 열거나 참가한 게임이 여기에 나와요.',
  },
  publish: { en: 'Post', ko: '올리기' },
  published: { en: 'Posted.', ko: '글을 올렸어요.' },
  draftKept: { en: 'Your draft is kept on this device.', ko: '쓰던 글은 이 기기에 임시 저장돼요.' },
  clearDraft: { en: 'Discard the draft', ko: '임시 저장 글 버리기' },
  notYours: { en: 'Only its author can edit a post.', ko: '글쓴이만 수정할 수 있어요.' },
} satisfies Strings;
