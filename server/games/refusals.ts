/** Sentences for the refusals whose general wording would not say what to do next. */
import type { Phrase } from '@core/language';

export const NOT_THE_HOST: Phrase = {
  en: 'Only the host can do this. Message them if something should change.',
  ko: '호스트만 할 수 있어요. 바꿀 내용이 있으면 호스트에게 메시지를 보내 주세요.',
};
export const GAME_IS_OVER: Phrase = {
  en: 'This game was cancelled or has finished. Pick another one.',
  ko: '취소되었거나 끝난 게임이에요. 다른 게임을 골라 주세요.',
};
export const BLOCK_WITH_HOST: Phrase = {
  en: 'A block stands between you and this host. Pick another game.',
  ko: '이 호스트와 차단 관계예요. 다른 게임을 골라 주세요.',
};
export const TOO_LATE_TO_MANAGE: Phrase = {
  en: 'This game has started or is over, so it can no longer change. Refresh to see it.',
  ko: '이미 시작했거나 끝난 게임은 바꿀 수 없어요. 새로고침해서 확인해 주세요.',
};
export const CANNOT_FINISH: Phrase = {
  en: 'A game can be finished once, after it starts. Before that, cancel it instead.',
  ko: '게임 종료는 시작한 뒤에 한 번만 할 수 있어요. 시작 전이라면 취소해 주세요.',
};
export const HOST_CANNOT_LEAVE: Phrase = {
  en: 'A host cannot leave their own game. Cancel it instead.',
  ko: '호스트는 게임에서 빠질 수 없어요. 대신 게임을 취소해 주세요.',
};
export const TOO_LATE_TO_LEAVE: Phrase = {
  en: 'This game has started or is over. Message the host if you cannot come.',
  ko: '이미 시작했거나 끝난 게임이에요. 못 가게 됐다면 호스트에게 알려 주세요.',
};
export const NO_SEAT_TO_GIVE: Phrase = {
  en: 'The game is full. Add a seat or remove someone first.',
  ko: '인원이 다 찼어요. 정원을 늘리거나 다른 참가자를 먼저 내보내 주세요.',
};
export const APPLICANT_IS_BUSY: Phrase = {
  en: 'This player has another game at that time. Approve someone else.',
  ko: '같은 시간에 다른 게임이 있는 선수예요. 다른 선수를 승인해 주세요.',
};
export const APPLICANT_IS_BLOCKED: Phrase = {
  en: 'A block stands between you and this player. Decline the request instead.',
  ko: '이 선수와 차단 관계예요. 신청을 거절해 주세요.',
};
export const HOST_IS_BUSY: Phrase = {
  en: 'You have another game at that time. Pick another time, or leave that game first.',
  ko: '그 시간에 다른 게임이 있어요. 다른 시간을 고르거나 그 게임에서 먼저 빠져 주세요.',
};
export const hostIsBusyInWeek = (week: number): Phrase => ({
  en: `Week ${week} overlaps another game of yours. Pick another time, or repeat for fewer weeks.`,
  ko: `${week}주 차가 다른 게임과 겹쳐요. 다른 시간을 고르거나 반복 횟수를 줄여 주세요.`,
});
export const HOST_TOO_FAR: Phrase = {
  en: 'You cannot host a game two levels from yours. Pick a closer level.',
  ko: '내 레벨과 두 단계 차이 나는 게임은 열 수 없어요. 더 가까운 레벨을 골라 주세요.',
};
export const ENTRANT_IS_BUSY: Phrase = {
  en: 'A player in this game has another game at that time. Pick another time, or remove them first.',
  ko: '그 시간에 다른 게임이 있는 참가자가 있어요. 다른 시간을 고르거나 먼저 내보내 주세요.',
};
export const ENTRANT_TOO_FAR: Phrase = {
  en: 'That is two levels from a player in this game. Keep the level, or remove them first.',
  ko: '그 레벨과 두 단계 차이 나는 참가자가 있어요. 레벨을 그대로 두거나 먼저 내보내 주세요.',
};
export const rosterIsLarger = (seated: number): Phrase => ({
  en: `${seated} players are already in. Keep at least ${seated} seats, or remove someone first.`,
  ko: `이미 ${seated}명이 참가했어요. 정원을 ${seated}명 이상으로 두거나 참가자를 먼저 내보내 주세요.`,
});
export const UNKNOWN_COURT: Phrase = {
  en: 'That court is not on the map. Pick another.',
  ko: '지도에 없는 코트예요. 다른 코트를 골라 주세요.',
};
export const CANNOT_RUN_BACK: Phrase = {
  en: 'You can invite only the roster of a past game that you were in.',
  ko: '내가 참가했던 지난 게임의 멤버만 초대할 수 있어요.',
};
export const TOO_MANY_ANNOUNCEMENTS: Phrase = {
  en: 'This game has as many announcements as it can hold. Delete one first.',
  ko: '공지를 더 올릴 수 없어요. 이전 공지를 먼저 지워 주세요.',
};
export const TOO_FEW_FOR_TEAMS: Phrase = {
  en: 'Teams need at least two players. Come back when someone has joined.',
  ko: '두 명 이상이어야 팀을 나눌 수 있어요. 참가자가 생기면 다시 확인해 주세요.',
};
