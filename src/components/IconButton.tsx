import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';
import { STROKE, colors, faces, gap, wash } from '@/theme';
import type { Ink } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  ink?: Ink;
  /** Outlined, to stand beside a `Button`. */
  framed?: boolean;
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  ink = 'text',
  framed,
  count = 0,
  disabled,
}: IconButtonProps): ReactElement {
  const shownInk = disabled ? 'muted' : ink;
  return (
    <Tappable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.button,
        framed && [
          styles.framed,
          { borderColor: colors[shownInk], backgroundColor: wash(shownInk) },
        ],
      ]}
    >
      <Icon name={icon} color={shownInk} />
      <CountBadge count={count} />
    </Tappable>
  );
}

/** Sits in the top right corner of its parent. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <Badge size={18} style={styles.badge} aria-hidden>
      {count > 99 ? '99+' : count}
    </Badge>
  );
}

/** The gold "+" in the bottom right corner of its parent. */
export function AddButton({
  label,
  onPress,
}: Pick<IconButtonProps, 'label' | 'onPress'>): ReactElement {
  return (
    <Tappable
      label={label}
      onPress={() => onPress()}
      style={styles.add}
      pressedStyle={styles.addSunk}
    >
      <Icon name="plus" color="panel" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  framed: { width: 52, minHeight: 52, borderWidth: STROKE, borderBottomWidth: 5 },
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    borderRadius: 0,
    fontFamily: faces.pixel,
    fontSize: 12,
    fontWeight: 'normal',
  },
  add: {
    position: 'absolute',
    right: gap.lg,
    bottom: gap.md,
    width: 52,
    height: 52,
    alignItems: 'center',
    backgroundColor: colors.gold,
    borderBottomWidth: 5,
    borderColor: colors.goldShadow,
  },
  addSunk: { height: 49, borderBottomWidth: STROKE },
});
