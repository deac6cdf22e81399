/** The browser's own date or time input. */
import { formatISO } from 'date-fns/formatISO';
import { useState } from 'react';
import type { CSSProperties, ReactElement } from 'react';
import { useFormats } from '@/i18n/formats';
import { STROKE, TOUCH_SIZE, colors, gap } from '@/theme';
import type { StartPickerProps } from './startPickerTypes';

const dayText = (date: Date): string => formatISO(date, { representation: 'date' });

export function StartPicker({
  mode,
  label,
  value,
  firstDay,
  lastDay,
  onPick,
}: StartPickerProps): ReactElement {
  const formats = useFormats();
  // A half-typed date reads as empty, and must not be overwritten while the typing goes on.
  const [typed, setTyped] = useState<string | null>(null);
  const isDate = mode === 'date';
  return (
    <input
      type={mode}
      aria-label={label}
      value={typed ?? (isDate ? dayText(value) : formats.clock(value))}
      {...(isDate && { min: dayText(firstDay), max: dayText(lastDay) })}
      onChange={({ target }) => {
        setTyped(target.value);
        const picked = new Date(
          isDate ? `${target.value}T12:00` : `${dayText(value)}T${target.value}`,
        );
        if (!Number.isNaN(picked.getTime())) onPick(picked);
      }}
      onBlur={() => setTyped(null)}
      style={inputStyle}
    />
  );
}

const inputStyle: CSSProperties = {
  flex: '1 1 130px',
  minWidth: 0,
  minHeight: TOUCH_SIZE + 2 * STROKE,
  boxSizing: 'border-box',
  padding: `0 ${gap.sm}px`,
  border: `${STROKE}px solid ${colors.edge}`,
  borderRadius: 0,
  background: colors.panel,
  color: colors.text,
  colorScheme: 'dark',
  font: '16px system-ui, sans-serif',
};
