/** The whole card as a screen reader says it. */
import { badgesOf, frameOf } from '@core/card/honours';
import { attributeNames, levelNames, playstyleNames } from '@core/card/names';
import { ATTRIBUTES } from '@core/card/types';
import type { Card, Player } from '@core/card/types';
import type { Language } from '@core/language';
import { cardStrings } from '@/i18n/card';
import { commonStrings } from '@/i18n/common';
import { playerStrings } from '@/i18n/player';
import { wordsOf } from '@/i18n/strings';

/** `record` is what the player has earned; a card in the builder has none. */
export function cardSentence(
  language: Language,
  nickname: string,
  card: Card,
  record?: Player,
): string {
  const words = wordsOf(cardStrings, language);
  const skills = ATTRIBUTES.map((name) => {
    const vouchers = record?.confirmed.attributes[name];
    const skill = `${attributeNames[name][language]} ${card[name]}`;
    return vouchers ? `${skill} (${words.confirmedBy(vouchers)})` : skill;
  });
  const parts = [
    nickname,
    record?.isSample && commonStrings.sample[language],
    `${levelNames[card.level][language]} ${card.position} ${playstyleNames[card.playstyle][language]}`,
    wordsOf(playerStrings, language).overall(card.overall),
    words[frameOf(card.overall)],
    ...skills,
    record?.confirmed.level && words.levelConfirmed(record.confirmed.level),
    ...(record ? badgesOf(record) : []).map(({ kind, reached }) => reached && words[kind](reached)),
  ];
  return `${parts.filter(Boolean).join(', ')}.`;
}
