import type { Strings } from './strings';

export const signInStrings = {
  pitch: {
    en: 'Pickup basketball at your level, near you.',
    ko: '내 실력에 맞는 동네 농구 한 판.',
  },
  mode: { en: 'Sign in or sign up', ko: '로그인 또는 회원가입' },
  signIn: { en: 'Sign in', ko: '로그인' },
  signUp: { en: 'Sign up', ko: '회원가입' },
  createAccount: { en: 'Create account', ko: '가입하기' },
  email: { en: 'Email', ko: '이메일' },
  password: { en: 'Password', ko: '비밀번호' },
  passwordHint: { en: 'At least 8 characters.', ko: '8자 이상으로 정해 주세요.' },
  reveal: { en: 'Show what I typed', ko: '입력한 내용 보기' },
  conceal: { en: 'Hide what I typed', ko: '입력한 내용 가리기' },
  terms: {
    en: 'I am 14 or older, and I accept the community rules and the privacy notice.',
    ko: '만 14세 이상이며, 커뮤니티 규칙과 개인정보 처리방침에 동의해요.',
  },
  sample: { en: 'Try a sample player', ko: '샘플 선수로 둘러보기' },
} satisfies Strings;
