/** The API's error codes, each with its status and the sentence shown when none fits better. */
import type { Language, Phrase } from './language';

const REFUSALS = {
  invalid: [400, 'Check the marked fields.', '표시된 항목을 확인해 주세요.'],
  unauthenticated: [401, 'Sign in to continue.', '로그인이 필요해요.'],
  bad_credentials: [
    401,
    'Those sign-in details do not match. Check them and try again.',
    '로그인 정보가 맞지 않아요. 확인하고 다시 시도해 주세요.',
  ],
  forbidden: [403, 'Your account cannot do this.', '이 계정으로는 할 수 없어요.'],
  suspended: [
    403,
    'Your account is suspended, so the app is read-only. Settings has the address to appeal to.',
    '계정이 정지되어 읽기만 할 수 있어요. 이의가 있으면 설정에 있는 연락처로 알려 주세요.',
  ],
  card_required: [403, 'Build your player card first.', '먼저 선수 카드를 만들어 주세요.'],
  level_too_far: [
    403,
    'This game is two levels from yours. Pick one closer to your level.',
    '내 레벨과 두 단계 차이가 나요. 레벨이 더 가까운 게임을 골라 주세요.',
  ],
  removed: [
    403,
    'The host removed you from this game. Try another one nearby.',
    '호스트가 이 게임에서 내보냈어요. 근처의 다른 게임을 찾아보세요.',
  ],
  blocked: [
    403,
    'A block between you and this player prevents that.',
    '이 선수와 차단 관계라서 할 수 없어요.',
  ],
  not_found: [
    404,
    'That is no longer here. It may have been deleted.',
    '찾을 수 없어요. 삭제되었을 수 있어요.',
  ],
  overlap: [
    409,
    'This overlaps another game of yours. Leave that one first, or pick another time.',
    '이미 잡힌 게임과 시간이 겹쳐요. 그 게임에서 빠지거나 다른 시간을 골라 주세요.',
  ],
  full: [
    409,
    'This game is full. Take a place on the waitlist, or pick another.',
    '인원이 다 찼어요. 대기를 걸거나 다른 게임을 골라 주세요.',
  ],
  closed: [
    409,
    'Joining closed 30 minutes before the start. Pick a later game.',
    '시작 30분 전에 신청이 마감됐어요. 더 늦은 게임을 골라 주세요.',
  ],
  level_gap: [
    409,
    'This game is one level from yours. Confirm to join anyway.',
    '내 레벨과 한 단계 차이가 나요. 괜찮다면 확인하고 신청해 주세요.',
  ],
  nickname_taken: [
    409,
    'That nickname is taken. Try another.',
    '이미 쓰고 있는 닉네임이에요. 다른 닉네임을 골라 주세요.',
  ],
  account_exists: [
    409,
    'That email address already has an account. Sign in instead.',
    '이미 가입된 이메일이에요. 로그인해 주세요.',
  ],
  already_rated: [
    409,
    'You already rated this player for this game.',
    '이 게임에서 이미 평가한 선수예요.',
  ],
  ratings_closed: [
    409,
    'Ratings are closed. They are open for 7 days after a game finishes.',
    '평가 기간이 아니에요. 게임이 끝난 뒤 7일 동안만 평가할 수 있어요.',
  ],
  sold: [409, 'This listing is sold and can no longer change.', '판매 완료된 글은 바꿀 수 없어요.'],
  wrong_state: [
    409,
    'That is not possible any more. Refresh to see what changed.',
    '지금은 할 수 없어요. 새로고침해서 바뀐 내용을 확인해 주세요.',
  ],
  too_large: [
    413,
    'That is too large to send. Try something smaller.',
    '용량이 너무 커요. 더 작게 줄여서 보내 주세요.',
  ],
  unsupported_image: [
    415,
    'That image cannot be read. Use a JPEG, PNG or WebP photo.',
    '읽을 수 없는 이미지예요. JPEG, PNG, WebP 사진을 올려 주세요.',
  ],
  rate_limited: [
    429,
    'Too many tries. Wait a little and try again.',
    '요청이 너무 많아요. 잠시 뒤에 다시 시도해 주세요.',
  ],
  internal: [
    500,
    'Something went wrong on our side. Try again.',
    '서버에 문제가 생겼어요. 다시 시도해 주세요.',
  ],
  unavailable: [
    503,
    'The service is not available right now. Try again in a moment.',
    '지금은 서비스를 쓸 수 없어요. 잠시 뒤에 다시 시도해 주세요.',
  ],
} as const satisfies Record<string, [status: number, en: string, ko: string]>;

export type RefusalCode = keyof typeof REFUSALS;
export type FieldPhrases = Record<string, Phrase>;

export interface ErrorBody {
  code: RefusalCode;
  message: string;
  fields?: Record<string, string>;
}

export function refusalPhrase(code: RefusalCode): Phrase {
  const [, en, ko] = REFUSALS[code];
  return { en, ko };
}

export function translateFields(fields: FieldPhrases, language: Language): Record<string, string> {
  return Object.fromEntries(
    Object.entries(fields).map(([name, phrase]) => [name, phrase[language]]),
  );
}

/** A "no" that a person should read. Anything else that is thrown is a fault. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    readonly phrase: Phrase = refusalPhrase(code),
    readonly details: { fields?: FieldPhrases; retryAfterSeconds?: number } = {},
  ) {
    super(phrase.en);
    this.status = REFUSALS[code][0];
  }

  static ofFields(fields: FieldPhrases): Refusal {
    return new Refusal('invalid', undefined, { fields });
  }

  toBody(language: Language): ErrorBody {
    const { fields } = this.details;
    return {
      code: this.code,
      message: this.phrase[language],
      ...(fields && { fields: translateFields(fields, language) }),
    };
  }
}
