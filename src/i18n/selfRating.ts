import type { Question } from '@core/card/selfRating';
import type { Phrase } from '@core/language';

/** Answers run from the least able to the most. */
export const questionWords: Record<Question, { ask: Phrase; answers: Phrase[] }> = {
  experience: {
    ask: { en: 'How much have you played?', ko: '농구를 얼마나 해 봤나요?' },
    answers: [
      { en: 'I am just starting', ko: '이제 막 시작했어요' },
      { en: 'Now and then, with friends', ko: '가끔 친구들과 해요' },
      { en: 'Most weeks, for a year or more', ko: '1년 넘게 거의 매주 해요' },
      { en: 'In leagues or on a school team', ko: '대회나 학교 팀에서 뛰었어요' },
    ],
  },
  shooting: {
    ask: {
      en: 'Ten open jump shots. How many go in?',
      ko: '노마크 점프슛 10개, 몇 개나 들어가나요?',
    },
    answers: [
      { en: '0 or 1', ko: '0~1개' },
      { en: '2 or 3', ko: '2~3개' },
      { en: '4 or 5, some of them threes', ko: '4~5개, 3점슛도 들어가요' },
      { en: '6 or more, from any range', ko: '거리에 상관없이 6개 이상' },
    ],
  },
  handling: {
    ask: { en: 'A defender presses you. What happens?', ko: '수비가 바짝 붙으면 어떻게 하나요?' },
    answers: [
      { en: 'I often lose the ball', ko: '공을 자주 뺏겨요' },
      { en: 'I pass it off quickly', ko: '얼른 패스해요' },
      { en: 'I keep my dribble and find a teammate', ko: '드리블로 지키면서 동료를 찾아요' },
      { en: 'I go past and make a play', ko: '제치고 찬스를 만들어요' },
    ],
  },
  running: {
    ask: {
      en: 'Twenty minutes into a full-court game, you are…',
      ko: '풀코트로 20분을 뛰고 나면?',
    },
    answers: [
      { en: 'On the bench already', ko: '이미 벤치에 있어요' },
      { en: 'Jogging behind the play', ko: '뒤에서 겨우 따라가요' },
      { en: 'Keeping up with everyone', ko: '남들만큼 뛰고 있어요' },
      { en: 'Leading the fast break', ko: '속공 맨 앞에서 달려요' },
    ],
  },
  defending: {
    ask: { en: 'Who do you guard?', ko: '수비할 때 누구를 맡나요?' },
    answers: [
      { en: 'I am not always sure', ko: '누구를 막을지 헷갈려요' },
      { en: 'Someone who rarely shoots', ko: '공격을 잘 안 하는 선수' },
      { en: 'Anyone of my size', ko: '체격이 비슷하면 누구든' },
      { en: 'Their best scorer', ko: '상대 에이스' },
    ],
  },
};
