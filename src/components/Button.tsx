import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '@/api/online';
import { commonStrings } from '@/i18n/common';
import { useWords } from '@/i18n/strings';
import { STROKE, TOUCH_SIZE, colors, gap, wash } from '@/theme';
import type { Ink } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** Gold is the screen's main action. */
  ink?: Ink;
  icon?: IconName;
  small?: boolean;
  /** Shares a row evenly with its neighbours. */
  grow?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** The action needs the server: offline, the button is off and says so. */
  writes?: boolean;
  /** Where several buttons share a label, what tells this one apart. */
  spokenLabel?: string;
}

const LIP = 5;

export function Button({
  label,
  onPress,
  ink = 'gold',
  icon,
  small,
  grow,
  disabled,
  busy,
  writes,
  spokenLabel,
}: ButtonProps): ReactElement {
  const words = useWords(commonStrings);
  const offline = !useIsOnline() && writes;
  const off = Boolean(disabled || offline);
  const shownInk = off ? 'muted' : ink;
  return (
    <Tappable
      label={spokenLabel ?? null}
      onPress={() => onPress()}
      disabled={off || busy}
      aria-busy={busy}
      style={[
        styles.button,
        small && styles.small,
        grow && styles.grow,
        off ? styles.off : { borderColor: colors[ink], backgroundColor: wash(ink) },
        busy && styles.sunk,
      ]}
      pressedStyle={styles.sunk}
    >
      {icon && <Icon name={icon} color={shownInk} size={small ? 20 : 24} />}
      <Text variant={small ? 'label' : 'heading'} color={shownInk} center style={styles.label}>
        {offline && !small ? words.offline : label}
        {busy && '…'}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    paddingHorizontal: gap.md,
    paddingVertical: gap.xs,
    borderWidth: STROKE,
    borderBottomWidth: LIP,
  },
  small: { minHeight: TOUCH_SIZE, gap: gap.xs },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  off: { borderColor: colors.line },
  sunk: { transform: [{ translateY: LIP - STROKE }], borderBottomColor: colors.clear },
});
