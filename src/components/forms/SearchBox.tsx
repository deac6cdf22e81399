import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextInput } from 'react-native';
import { MAX_SEARCH_LENGTH } from '@core/search';
import { tidyText } from '@core/text';
import { commonStrings } from '@/i18n/common';
import { useWords } from '@/i18n/strings';
import { gap } from '@/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextBox } from './Field';

const PAUSE_MS = 300;

/** A lone consonant after a syllable is the start of the next one, and would match nothing. */
function queryOf(typed: string): string {
  const whole = tidyText(typed).replace(/([가-힣]\s*)[ㄱ-ㅎ]$/, '$1');
  return Array.from(whole).slice(0, MAX_SEARCH_LENGTH).join('').trim();
}

interface SearchBoxProps {
  /** Also its placeholder. */
  label: string;
  /** Runs when typing pauses, and with '' once the box is empty. */
  onSearch(query: string): void;
  autoFocus?: boolean;
}

export function SearchBox({ label, onSearch, autoFocus }: SearchBoxProps): ReactElement {
  const words = useWords(commonStrings);
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const query = queryOf(typed);

  const search = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => search(query), query ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [query]);

  const clear = (): void => {
    setTyped('');
    input.current?.focus();
  };

  return (
    <TextBox
      ref={input}
      label={label}
      placeholder={label}
      role="searchbox"
      value={typed}
      onChangeText={setTyped}
      onSubmitEditing={() => onSearch(query)}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        typed ? (
          <IconButton icon="close" ink="muted" label={words.clearSearch} onPress={clear} />
        ) : (
          <View style={styles.icon}>
            <Icon name="search" color="muted" />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ icon: { paddingHorizontal: gap.sm + 2 } });
