import { RESET_LINK_MINUTES } from '@core/accounts/lifetimes';
import type { Strings } from './strings';

export const resetStrings = {
  title: { en: 'Reset password', ko: '비밀번호 재설정' },
  intro: {
    en: 'Enter the email address of your account, and we will mail you a link to choose a new password.',
    ko: '가입한 이메일 주소를 입력하면 새 비밀번호를 정할 수 있는 링크를 보내 드려요.',
  },
  send: { en: 'Send link', ko: '링크 받기' },
  sentTitle: { en: 'Check your mail', ko: '메일함을 확인해 주세요' },
  sentBody: {
    en: (email: string) =>
      `If ${email} has an account, a link is on its way. It works for ${RESET_LINK_MINUTES} minutes. Look in the spam folder too.`,
    ko: (email: string) =>
      `${email} 주소로 가입한 계정이 있다면 링크가 곧 도착해요. ${RESET_LINK_MINUTES}분 안에 열어 주세요. 스팸함도 확인해 보세요.`,
  },
  backToSignIn: { en: 'Back to sign-in', ko: '로그인으로 돌아가기' },
  sendAgain: { en: 'Try again', ko: '다시 보내기' },
  askTitle: { en: 'Ask the operator', ko: '운영자에게 요청해 주세요' },
  askBody: {
    en: 'This site sends no mail by itself. Write to its operator from the address of your account, and they will send you a reset link.',
    ko: '이 서버는 메일을 자동으로 보내지 않아요. 가입한 이메일 주소로 운영자에게 연락하면 재설정 링크를 받을 수 있어요.',
  },
  newPassword: { en: 'New password', ko: '새 비밀번호' },
  endsSignIns: {
    en: 'Changing it signs you out on every device.',
    ko: '비밀번호를 바꾸면 모든 기기에서 로그아웃돼요.',
  },
  change: { en: 'Change password', ko: '비밀번호 바꾸기' },
  changed: {
    en: 'Password changed. Sign in with the new one.',
    ko: '비밀번호를 바꿨어요. 새 비밀번호로 로그인해 주세요.',
  },
  deadLink: { en: 'This link no longer works', ko: '쓸 수 없는 링크예요' },
  newLink: { en: 'Get a new link', ko: '새 링크 받기' },
} satisfies Strings;
