import * as yup from 'yup';
import { exactText, flag, lengthPhrase, text } from '../fields';
import { visibleLength } from '../text';

const PASSWORD_LENGTH = { min: 8, max: 128 };

export const emailField = text(0, 254)
  .transform((value: unknown) => (typeof value === 'string' ? value.toLowerCase() : value))
  .email({
    en: 'Enter an email address, like name@example.com.',
    ko: 'name@example.com 같은 이메일 주소를 입력해 주세요.',
  })
  .required();

/** NFC, so that a Hangul password typed on two keyboards is one password. */
const typedPassword = exactText()
  .transform((value: unknown) => (typeof value === 'string' ? value.normalize('NFC') : value))
  .required();

export const newPasswordField = typedPassword.test(
  'length',
  lengthPhrase(PASSWORD_LENGTH.min, PASSWORD_LENGTH.max),
  (value) => {
    const length = visibleLength(value ?? '');
    return length >= PASSWORD_LENGTH.min && length <= PASSWORD_LENGTH.max;
  },
);

export const TERMS_NEEDED = {
  en: 'Confirm this to create an account.',
  ko: '가입하려면 동의가 필요해요.',
};

export const signUpSchema = yup.object({
  email: emailField,
  password: newPasswordField,
  acceptTerms: flag().oneOf([true], TERMS_NEEDED).required(TERMS_NEEDED),
});

export const signInSchema = yup.object({ email: emailField, password: typedPassword });

export const refreshSchema = yup.object({ refreshToken: exactText().max(200).required() });

export type SignUpInput = yup.InferType<typeof signUpSchema>;
export type SignInInput = yup.InferType<typeof signInSchema>;
