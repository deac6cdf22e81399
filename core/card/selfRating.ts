/** "Help me rate myself": five questions, each answered by its place from 0 (least) to 3 (most). */
import type { Attributes } from './types';

export const QUESTIONS = ['experience', 'shooting', 'handling', 'running', 'defending'] as const;
export type Question = (typeof QUESTIONS)[number];
export type Answers = Record<Question, number>;

/** The best answers give 9: a 10 is for the player to claim. */
export function attributesFromAnswers(answers: Answers): Attributes {
  const { experience, shooting, handling, running, defending } = answers;
  const blend = (main: number, second: number): number =>
    Math.round(1.6 + 1.9 * main + 0.5 * second);
  return {
    three: Math.round(1 + 2.3 * shooting + 0.3 * experience),
    mid: blend(shooting, experience),
    dribble: blend(handling, running),
    pass: blend((handling + experience) / 2, experience),
    speed: blend(running, handling),
    stamina: blend(running, defending),
    defense: blend(defending, experience),
  };
}
