import type { Strings } from './strings';

export const commentStrings = {
  post: { en: 'Post', ko: '글' },
  none: {
    en: 'No comments yet. Start the conversation.',
    ko: '아직 댓글이 없어요. 첫 댓글을 남겨 보세요.',
  },
  author: { en: 'Author', ko: '글쓴이' },
  gone: { en: 'This comment is no longer shown.', ko: '볼 수 없는 댓글이에요.' },
  reply: { en: 'Reply', ko: '답글' },
  replyTo: {
    en: (name: string) => `Reply to ${name}`,
    ko: (name: string) => `${name} 님에게 답글`,
  },
  editing: { en: 'Editing your comment', ko: '댓글 수정 중' },
  box: { en: 'Add a comment', ko: '댓글 쓰기' },
  send: { en: 'Send', ko: '보내기' },
  readOnly: { en: 'A suspended account cannot comment.', ko: '정지된 계정은 댓글을 쓸 수 없어요.' },
  signIn: { en: 'Sign in to comment', ko: '로그인하고 댓글 쓰기' },
  menu: { en: 'Comment options', ko: '댓글 메뉴' },
  deleteTitle: { en: 'Delete this comment?', ko: '이 댓글을 삭제할까요?' },
  deleteBody: { en: 'Replies to it will stay.', ko: '달린 답글은 그대로 남아요.' },
} satisfies Strings;
