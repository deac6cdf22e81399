import * as yup from 'yup';
import { exactText, flag, lengthPhrase, text } from '../fields';
import { foldText, visibleLength } from '../text';

const PASSWORD_LENGTH = { min: 8, max: 128 };

const emailField = text(0, 254)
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

const newPasswordField = typedPassword.test(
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

/** The server reads the number; the app only checks that there is one. */
export const phoneSchema = yup.object({ phone: text(0, 40).required() });

export const phoneCodeSchema = phoneSchema.shape({
  code: text(0, 40)
    .matches(/^\d{6}$/, {
      message: { en: 'Enter the six digits.', ko: '숫자 6자리를 입력해 주세요.' },
    })
    .required(),
  acceptTerms: flag(),
});

export const resetRequestSchema = yup.object({ email: emailField });

export const newPasswordSchema = yup.object({
  token: exactText().max(200).required(),
  password: newPasswordField,
});

/** `nickname` is the account's own, or null if it has no card. */
export function deletionSchema(
  nickname: string | null,
): yup.ObjectSchema<{ nickname?: string | null }> {
  return yup.object({
    nickname: exactText()
      .nullable()
      .test(
        'own',
        {
          en: 'Type your nickname to confirm.',
          ko: '확인을 위해 내 닉네임을 그대로 입력해 주세요.',
        },
        (typed) => nickname === null || foldText(typed?.trim() ?? '') === foldText(nickname),
      ),
  });
}

export type PhoneInput = yup.InferType<typeof phoneSchema>;
export type PhoneCodeInput = yup.InferType<typeof phoneCodeSchema>;
export type ResetRequestInput = yup.InferType<typeof resetRequestSchema>;
export type NewPasswordInput = yup.InferType<typeof newPasswordSchema>;
export type DeletionInput = yup.InferType<ReturnType<typeof deletionSchema>>;
export type SignUpInput = yup.InferType<typeof signUpSchema>;
export type SignInInput = yup.InferType<typeof signInSchema>;
