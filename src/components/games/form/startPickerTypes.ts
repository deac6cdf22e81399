export interface StartPickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  firstDay: Date;
  lastDay: Date;
  /** Only the day or only the time of `picked` counts, by `mode`. */
  onPick(picked: Date): void;
}
