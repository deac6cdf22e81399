import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';
import type { ToastContent } from '@/api/toasts';
import { COLUMN_WIDTH, gap } from '@/theme';
import { Button } from '../Button';
import { Panel } from '../Layout';
import { Text } from '../Text';

const TONE_INKS = { good: 'green', bad: 'coral', plain: 'blue' } as const;

function drawNotice({
  props,
  isVisible,
  hide,
}: ToastConfigParams<Partial<ToastContent>>): ReactElement | null {
  const { message, tone = 'plain', action } = props;
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  if (!isVisible || !message) return null;
  return (
    <Panel ink={TONE_INKS[tone]} role="alert" style={styles.toast}>
      <Text grow>{message}</Text>
      {action && (
        <Button
          small
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </Panel>
  );
}

const config: ToastConfig = { notice: drawNotice };

export function ToastHost(): ReactElement {
  return <Toast config={config} type="notice" topOffset={useSafeAreaInsets().top + 56} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: COLUMN_WIDTH - 2 * gap.lg,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
