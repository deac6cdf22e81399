/**
 * The card being built: what was changed, laid over what is saved. Each control reads only its own
 * value from here, so that a drag redraws that slider and the card and nothing else.
 */
import { create } from 'zustand';
import type { Me } from '@core/accounts/types';
import { DEFAULT_LOOK } from '@core/card/look';
import type { Attribute, Attributes, Card } from '@core/card/types';
import { currentMe, useMe } from '@/api/session';
import { accountStore } from '@/storage/stores';

export interface Draft extends Omit<Card, 'overall'> {
  nickname: string;
  /** Undefined keeps the saved photo, and null removes it. */
  photo?: string | null;
}

const FIRST_CARD: Omit<Draft, 'nickname'> = {
  position: 'SF',
  playstyle: 'all-round',
  level: 'intermediate',
  three: 5,
  mid: 5,
  dribble: 5,
  pass: 5,
  speed: 5,
  stamina: 5,
  defense: 5,
  look: DEFAULT_LOOK,
};

export const useChanges = accountStore<Partial<Draft>>('cardDraft', {});

/** The value under a finger. It joins the stored changes when the finger lifts. */
const useHeld = create<Partial<Attributes>>(() => ({}));
let holding = false;

function overlay(me: Me | null, changes: Partial<Draft>): Draft {
  return { ...(me?.card ?? FIRST_CARD), nickname: me?.nickname ?? '', ...changes };
}

export function currentDraft(): Draft {
  return { ...overlay(currentMe(), useChanges.getState()), ...useHeld.getState() };
}

/** `pick` must return a primitive or one of the draft's own values. */
export function useDraft<Value>(pick: (draft: Draft) => Value): Value {
  const me = useMe();
  return useChanges((changes) => pick(overlay(me, changes)));
}

/** As `useDraft`, but it also follows a drag. */
export function useLive<Value>(pick: (draft: Draft) => Value): Value {
  const settled = useSettledDraft();
  return useHeld((held) => pick({ ...settled, ...held }));
}

export function useSettledDraft(): Draft {
  return overlay(useMe(), useChanges());
}

export function changeDraft(changes: Partial<Draft>): void {
  useChanges.setState(changes);
}

export function dropDraft(): void {
  useChanges.setState({}, true);
}

export function holdSlider(): void {
  holding = true;
}

/** A key or a screen reader moves a slider without holding it. */
export function moveSlider(attribute: Attribute, value: number): void {
  if (holding) useHeld.setState({ [attribute]: value });
  else changeDraft({ [attribute]: value });
}

export function releaseSlider(): void {
  holding = false;
  changeDraft(useHeld.getState());
  useHeld.setState({}, true);
}
