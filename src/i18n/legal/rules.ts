import { STRIKES_TO_SUSPEND } from '@core/moderation/strikes';
import type { LegalSection } from './section';

export const rules: LegalSection[] = [
  {
    heading: { en: 'On the court', ko: '코트에서' },
    points: [
      {
        en: 'Show up on time. If you cannot come, leave the game so that someone else gets the seat.',
        ko: '약속한 시간에 와 주세요. 못 가게 되면 다른 사람이 뛸 수 있게 참가를 취소해 주세요.',
      },
      {
        en: 'Be honest about your level, and rate others for how they behaved.',
        ko: '내 레벨은 솔직하게, 매너 평가는 겪은 그대로 남겨 주세요.',
      },
      {
        en: 'Players arrange games among themselves. Play safely and follow the rules of the venue.',
        ko: '게임은 선수들끼리 여는 모임이에요. 안전하게 뛰고 시설 이용 수칙을 지켜 주세요.',
      },
    ],
  },
  {
    heading: { en: 'In posts and chats', ko: '글과 채팅에서' },
    points: [
      {
        en: 'No abuse, hate, threats, sexual content, spam or pretending to be someone else.',
        ko: '욕설, 혐오, 위협, 음란물, 스팸, 사칭은 안 돼요.',
      },
      {
        en: 'Do not post another person’s photo or private details without their consent.',
        ko: '다른 사람의 사진이나 개인정보를 동의 없이 올리지 마세요.',
      },
    ],
  },
  {
    heading: { en: 'In the market', ko: '장터에서' },
    points: [
      {
        en: 'Sell only genuine basketball goods that you own, and describe them truthfully.',
        ko: '내가 가진 정품 농구용품만, 상태 그대로 올려 주세요.',
      },
      {
        en: 'Courtmate is not a party to a sale and handles no payment. See the goods before you pay.',
        ko: '코트메이트는 거래 당사자가 아니고 결제에도 관여하지 않아요. 물건을 확인한 뒤에 값을 치르세요.',
      },
    ],
  },
  {
    heading: { en: 'When someone breaks them', ko: '규칙을 어기면' },
    points: [
      {
        en: 'Report or block from the menu on a profile, post, comment, game, listing or message.',
        ko: '프로필, 글, 댓글, 게임, 판매 글, 메시지의 메뉴에서 신고하거나 차단할 수 있어요.',
      },
      {
        en: `Moderators hide what breaks these rules. After ${STRIKES_TO_SUSPEND} such decisions, an account is suspended and can only read.`,
        ko: `규칙을 어긴 내용은 운영진이 숨겨요. ${STRIKES_TO_SUSPEND}번 조치되면 계정이 정지되어 읽기만 할 수 있어요.`,
      },
      { en: 'You must be 14 or older to have an account.', ko: '만 14세 이상만 가입할 수 있어요.' },
    ],
  },
];
