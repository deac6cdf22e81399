/** The system's own date or time picker: a compact control on iOS, a dialog on Android. */
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useFormats } from '@/i18n/formats';
import { useLanguage } from '@/i18n/language';
import { colors } from '@/theme';
import { Button } from '../../Button';
import type { StartPickerProps } from './startPickerTypes';

export function StartPicker({
  mode,
  label,
  value,
  firstDay,
  lastDay,
  onPick,
}: StartPickerProps): ReactElement {
  const formats = useFormats();
  const language = useLanguage();
  const options = {
    mode,
    value,
    onValueChange: (_event: unknown, picked: Date) => onPick(picked),
    ...(mode === 'date' && { minimumDate: firstDay, maximumDate: lastDay }),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...options}
        display="compact"
        minuteInterval={5}
        locale={language}
        themeVariant="dark"
        accentColor={colors.gold}
        accessibilityLabel={label}
      />
    );
  }
  const shown = mode === 'date' ? formats.day(value) : formats.clock(value);
  return (
    <Button
      small
      grow
      ink="text"
      icon={mode === 'date' ? 'calendar' : 'clock'}
      label={shown}
      spokenLabel={`${label}, ${shown}`}
      onPress={() => DateTimePickerAndroid.open({ ...options, is24Hour: true })}
    />
  );
}
