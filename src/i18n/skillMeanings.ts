/** What each number, level and playstyle means on a court, so that two players' 7s are alike. */
import type { Attribute, Level, Playstyle, Position } from '@core/card/types';
import type { Language, Phrase } from '@core/language';

export const skillNames: Record<Attribute, Phrase> = {
  three: { en: '3-point shooting', ko: '3점슛' },
  mid: { en: 'Mid-range shooting', ko: '중거리슛' },
  dribble: { en: 'Dribbling', ko: '드리블' },
  pass: { en: 'Passing', ko: '패스' },
  speed: { en: 'Speed', ko: '스피드' },
  stamina: { en: 'Stamina', ko: '체력' },
  defense: { en: 'Defense', ko: '수비' },
};

/** For 1–2, 3–4, 5–6, 7–8 and 9–10. */
const BANDS: Record<Attribute, Phrase[]> = {
  three: [
    {
      en: 'My threes often miss the rim, so I rarely take them.',
      ko: '3점슛은 림에 안 닿을 때가 많아서 거의 안 던져요.',
    },
    { en: 'Alone in practice I make 2 of 10 threes.', ko: '혼자 연습하면 10개 중 2개쯤 들어가요.' },
    {
      en: 'Left open in a game, I make about 1 in 4.',
      ko: '게임 중 오픈 찬스에서 4개 중 1개쯤 넣어요.',
    },
    {
      en: 'I make a third of my open threes, so I get guarded.',
      ko: '오픈 3점은 3개 중 1개를 넣어서 수비가 붙어요.',
    },
    {
      en: 'I make about half when open, and hit them on the move.',
      ko: '오픈이면 절반쯤 넣고, 무빙 3점도 들어가요.',
    },
  ],
  mid: [
    { en: 'I only score from right under the basket.', ko: '골밑 바로 아래에서만 넣을 수 있어요.' },
    { en: 'I make 3 or 4 of 10 free throws.', ko: '자유투 10개 중 3~4개를 넣어요.' },
    {
      en: 'I have a spot or two where an open shot usually drops.',
      ko: '오픈이면 잘 들어가는 자리가 한두 군데 있어요.',
    },
    {
      en: 'I can pull up off the dribble with a hand in my face.',
      ko: '수비를 앞에 두고도 풀업 점퍼를 넣어요.',
    },
    {
      en: 'I make my own shot from anywhere, fadeaways too.',
      ko: '어디서든 슛을 만들고 페이드어웨이도 넣어요.',
    },
  ],
  dribble: [
    {
      en: 'I have to watch the ball, and lose it when I run.',
      ko: '공을 봐야 드리블이 되고, 뛰면 놓쳐요.',
    },
    {
      en: 'I can run with my strong hand if nobody is on me.',
      ko: '수비가 없으면 주로 쓰는 손으로 몰고 가요.',
    },
    {
      en: 'I can cross over and bring it up against light pressure.',
      ko: '크로스오버가 되고, 약한 압박은 뚫고 넘어와요.',
    },
    {
      en: 'I use both hands with my head up, under pressure.',
      ko: '압박 속에서도 고개를 들고 양손을 써요.',
    },
    {
      en: 'I beat my defender at will and split double teams.',
      ko: '일대일은 언제든 제치고 더블팀도 빠져나와요.',
    },
  ],
  pass: [
    { en: 'I hand the ball to whoever is nearest.', ko: '가장 가까운 사람에게 건네기 바빠요.' },
    {
      en: 'I hit a teammate who is standing still and open.',
      ko: '서 있는 빈 동료에게는 정확히 줘요.',
    },
    {
      en: 'I find the open player and rarely turn it over.',
      ko: '빈 동료를 찾아 주고 턴오버가 적어요.',
    },
    {
      en: 'I hit cutters in stride and can run a pick and roll.',
      ko: '컷인에 맞춰 찔러 주고 픽앤롤도 해요.',
    },
    {
      en: 'I see plays early and pass teammates open.',
      ko: '한 수 먼저 읽고 패스로 찬스를 만들어요.',
    },
  ],
  speed: [
    {
      en: 'I am usually the last one down the floor.',
      ko: '코트를 넘어올 때 보통 맨 마지막이에요.',
    },
    {
      en: 'I keep up in half court, but not on the break.',
      ko: '반코트는 따라가지만 속공은 버거워요.',
    },
    {
      en: 'I keep pace with most players on a fast break.',
      ko: '속공 때 대부분의 선수와 나란히 달려요.',
    },
    {
      en: 'My first step gets me past most defenders.',
      ko: '퍼스트 스텝으로 대부분의 수비를 제쳐요.',
    },
    {
      en: 'I am the fastest in almost every game I play.',
      ko: '어느 게임에서나 거의 가장 빨라요.',
    },
  ],
  stamina: [
    { en: 'I need a rest after five minutes.', ko: '5분 뛰면 쉬어야 해요.' },
    {
      en: 'I last one half-court game, then sit one out.',
      ko: '반코트 한 게임을 뛰면 한 게임은 쉬어요.',
    },
    { en: 'I can play for an hour with short breaks.', ko: '짧게 쉬면서 한 시간은 뛰어요.' },
    {
      en: 'I run full court for an hour and my shot holds up.',
      ko: '풀코트 한 시간을 뛰어도 슛이 안 흔들려요.',
    },
    {
      en: 'After two hours I can still press full court.',
      ko: '두 시간을 뛰고도 풀코트 프레스를 해요.',
    },
  ],
  defense: [
    { en: 'I often lose track of the player I am guarding.', ko: '내가 막을 선수를 자주 놓쳐요.' },
    {
      en: 'I stay near my player, but one move beats me.',
      ko: '따라다니기는 하지만 페이크 한 번에 뚫려요.',
    },
    {
      en: 'I stay in front, contest shots and box out.',
      ko: '앞을 지키고, 슛을 견제하고, 박스아웃을 해요.',
    },
    {
      en: 'I get through screens, help on time and call switches.',
      ko: '스크린을 빠져나오고 도움 수비와 콜도 해요.',
    },
    { en: 'I take their best scorer and shut them down.', ko: '상대 에이스를 맡아서 꽁꽁 묶어요.' },
  ],
};

export function bandOf(attribute: Attribute, value: number): Phrase {
  return BANDS[attribute][Math.ceil(value / 2) - 1] as Phrase;
}

export function longestBandOf(attribute: Attribute, language: Language): string {
  return BANDS[attribute].reduce(
    (longest, band) => (band[language].length > longest.length ? band[language] : longest),
    '',
  );
}

export const levelMeanings: Record<Level, Phrase> = {
  beginner: {
    en: 'Learning the basics, or back after years away. Friendly pace, and mistakes are fine.',
    ko: '기본기를 배우는 중이거나 오랜만에 다시 해요. 천천히, 실수해도 괜찮아요.',
  },
  intermediate: {
    en: 'You play most weeks, know screens and switches, and can run a full game.',
    ko: '거의 매주 뛰고, 스크린과 스위치를 알고, 한 게임을 끝까지 소화해요.',
  },
  advanced: {
    en: 'Club, league or school-team experience. Fast, physical and organised.',
    ko: '동호회 대회나 선수 경험이 있어요. 빠르고 몸싸움이 강한 조직적인 농구예요.',
  },
};

export const playstyleMeanings: Record<Playstyle, Phrase> = {
  shooter: {
    en: 'You find space and score from outside.',
    ko: '빈 공간을 찾아 외곽에서 득점해요.',
  },
  slasher: { en: 'You drive and cut to the rim.', ko: '돌파와 컷인으로 림을 공략해요.' },
  playmaker: {
    en: 'You bring the ball up and create shots for others.',
    ko: '공을 운반하고 동료의 찬스를 만들어요.',
  },
  lockdown: {
    en: 'You guard their best player and enjoy it.',
    ko: '상대 에이스를 막는 게 가장 즐거워요.',
  },
  rebounder: {
    en: 'You box out, win the boards and do the work inside.',
    ko: '박스아웃과 리바운드로 골밑을 책임져요.',
  },
  'all-round': {
    en: 'You do a bit of everything, whatever the team needs.',
    ko: '팀에 필요한 일이라면 뭐든 고루 해요.',
  },
};

export const positionNames: Record<Position, Phrase> = {
  PG: { en: 'Point guard', ko: '포인트 가드' },
  SG: { en: 'Shooting guard', ko: '슈팅 가드' },
  SF: { en: 'Small forward', ko: '스몰 포워드' },
  PF: { en: 'Power forward', ko: '파워 포워드' },
  C: { en: 'Center', ko: '센터' },
};
