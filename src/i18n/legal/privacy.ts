/** Each point states what the code does. Change it together with that code. */
import type { LegalSection } from './section';

export const privacy: LegalSection[] = [
  {
    heading: { en: 'What we keep', ko: '보관하는 정보' },
    points: [
      {
        en: 'To sign you in: your email address and a hash of your password, or your phone number. Other players never see them.',
        ko: '로그인을 위해 이메일 주소와 비밀번호의 해시값, 또는 휴대폰 번호를 보관해요. 다른 선수에게는 보이지 않아요.',
      },
      {
        en: 'To run the service: your card, games, ratings, alerts, posts, comments, likes, saved posts, listings, photos, chats, notifications, blocks and reports, until you delete them or your account. A copy of what you just created is kept for a day, so that a retry adds nothing twice.',
        ko: '서비스를 위해 카드, 게임, 평가, 게임 알림 조건, 글, 댓글, 좋아요, 저장한 글, 판매 글, 사진, 채팅, 알림, 차단, 신고 내역을 직접 지우거나 계정을 삭제할 때까지 보관해요. 재시도로 두 번 등록되지 않도록, 새로 만든 내용의 사본을 하루 동안 따로 보관해요.',
      },
      {
        en: 'To limit abuse: counts of requests, under a hash of your network address, email address or number, for about an hour.',
        ko: '남용을 막기 위해 IP 주소, 이메일, 전화번호의 해시값별 요청 횟수를 한 시간쯤 보관해요.',
      },
      {
        en: 'On your device: your sign-in, preferences, drafts, and recent lists and chats. Signing out removes what belongs to your account.',
        ko: '기기에는 로그인 정보, 설정, 임시 저장한 내용, 최근 목록과 채팅이 저장돼요. 로그아웃하면 계정에 속한 내용은 지워져요.',
      },
    ],
  },
  {
    heading: { en: 'Location and photos', ko: '위치와 사진' },
    points: [
      {
        en: 'Your position is used to find games and courts near you. The server neither stores nor logs it. You can choose a district instead.',
        ko: '내 위치는 근처 게임과 코트를 찾는 데만 쓰고, 서버에 저장하거나 기록하지 않아요. 위치 대신 지역을 직접 골라도 돼요.',
      },
      {
        en: 'A game alert for where you are keeps an area about 2 km wide, not your exact position.',
        ko: '현재 위치로 게임 알림을 만들면 정확한 위치가 아닌 약 2km 단위의 구역만 저장해요.',
      },
      {
        en: 'Photos are stripped of their metadata, GPS position included.',
        ko: '사진의 GPS 위치 등 메타데이터는 모두 지우고 저장해요.',
      },
    ],
  },
  {
    heading: { en: 'Who sees what', ko: '공개 범위' },
    points: [
      {
        en: 'Anyone, even without an account, can see your card, etiquette score, posts, comments and listings, and the games that you host or have a seat in.',
        ko: '카드, 매너 점수, 글, 댓글, 판매 글, 내가 열거나 참가한 게임은 로그인하지 않은 사람도 볼 수 있어요.',
      },
      {
        en: 'The app never shows who rated or reported whom.',
        ko: '누가 누구를 평가하거나 신고했는지는 앱 어디에도 나오지 않아요.',
      },
      {
        en: 'Only the two players see a chat. It is stored on the server and is not end-to-end encrypted.',
        ko: '채팅은 대화하는 두 사람에게만 보여요. 서버에 저장되며 종단간 암호화는 하지 않아요.',
      },
      {
        en: 'When something is reported, even one message, moderators get a copy of it. The copy stays until its author’s account is deleted.',
        ko: '신고된 내용은 메시지 한 건이라도 사본이 운영진에게 전달되고, 작성자의 계정이 삭제될 때까지 보관돼요.',
      },
    ],
  },
  {
    heading: { en: 'Other companies', ko: '외부 서비스' },
    points: [
      {
        en: 'There is no advertising and no analytics, and nothing is sold.',
        ko: '광고나 이용 분석 도구는 없고, 어떤 정보도 판매하지 않아요.',
      },
      {
        en: 'The operator’s text or mail provider gets your number or address when you ask for a code or a reset link. Their hosting provider holds the database and photos.',
        ko: '인증번호나 재설정 링크를 요청하면 운영자가 쓰는 문자·메일 업체에 번호나 주소가 전달돼요. 데이터베이스와 사진은 운영자가 쓰는 호스팅 업체에 보관돼요.',
      },
      {
        en: 'The map’s provider (Apple, Google or the operator’s tile server) learns which area is on screen.',
        ko: '지도 제공자(Apple, Google 또는 운영자가 정한 지도 서버)는 화면에 표시된 지역을 알 수 있어요.',
      },
      {
        en: 'If the operator has turned it on, the phone app sends Bugsnag its launches and crashes, with the device’s details and your account’s id, and no messages.',
        ko: '운영자가 켜 둔 경우, 휴대폰 앱은 실행과 오류 기록을 기기 정보, 계정 ID와 함께 Bugsnag로 보내요. 메시지 내용은 보내지 않아요.',
      },
    ],
  },
  {
    heading: { en: 'Deleting your data', ko: '정보 삭제' },
    points: [
      {
        en: 'Delete your account in Settings, in the app or on the web. Everything of yours is hidden at once and erased within 24 hours.',
        ko: '앱이나 웹의 설정에서 계정을 삭제할 수 있어요. 내 정보는 바로 숨겨지고 24시간 안에 지워져요.',
      },
      {
        en: 'Ratings that you gave, courts that you added and your seats in past games stay, with nothing that names you.',
        ko: '내가 남긴 평가, 등록한 코트, 지난 게임의 참가 기록은 누구인지 알 수 없는 형태로 남아요.',
      },
      {
        en: 'A backup made before that holds your data until the operator discards it.',
        ko: '그 전에 만든 백업에는 운영자가 폐기할 때까지 정보가 남아 있어요.',
      },
    ],
  },
];
