/** The platform's slider, unseen, laid over the track that `SkillSlider` draws. */
export interface SliderInputProps {
  label: string;
  value: number;
  /** What the value means, for a screen reader. */
  valueText: string;
  onHold(): void;
  onChange(value: number): void;
  onRelease(): void;
}

export const SKILL_RANGE = { min: 1, max: 10 } as const;
export const THUMB_SIZE = 28;
