import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, useWindowDimensions } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import type { ActionSheetRef } from 'react-native-actions-sheet';
import { handToastBack } from '@/api/toasts';
import { commonStrings } from '@/i18n/common';
import { useWords } from '@/i18n/strings';
import { COLUMN_WIDTH, STROKE, colors, gap } from '@/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import type { SheetProps } from './Sheet';
import { ToastHost } from './shell/ToastHost';
import { Text } from './Text';

export default function SheetFrame({ title, onClose, children }: SheetProps): ReactElement {
  const words = useWords(commonStrings);
  // Some of the screen always shows above a long sheet, as a way out.
  const maxHeight = useWindowDimensions().height * 0.72;
  const sheet = useRef<ActionSheetRef>(null);
  const [closing, setClosing] = useState(false);
  useEffect(() => (closing ? sheet.current?.hide() : sheet.current?.show()), [closing]);
  useEffect(() => handToastBack, []);
  // The library passes no label to its dialog.
  const nameDialog = (inside: unknown): void => {
    if (Platform.OS === 'web')
      (inside as HTMLElement | null)?.closest('[aria-modal]')?.setAttribute('aria-label', title);
  };
  const close = (): void => setClosing(true);

  return (
    // The root's toasts would be drawn under the sheet.
    <ActionSheet
      ref={sheet}
      onClose={onClose}
      containerStyle={styles.sheet}
      defaultOverlayOpacity={0.7}
      ExtraOverlayComponent={<ToastHost />}
    >
      <View ref={nameDialog} />
      <Row style={styles.header}>
        <Text variant="heading" color="gold" role="heading" grow>
          {title}
        </Text>
        <IconButton icon="close" label={words.close} onPress={close} />
      </Row>
      <ScrollView
        style={{ maxHeight }}
        contentContainerStyle={styles.body}
        keyboardShouldPersistTaps="handled"
      >
        {typeof children === 'function' ? children(close) : children}
      </ScrollView>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    backgroundColor: colors.ground,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    borderTopWidth: STROKE,
    borderColor: colors.gold,
  },
  header: { paddingLeft: gap.lg, paddingRight: gap.xs, paddingTop: gap.xs },
  body: { padding: gap.lg, paddingTop: gap.xs, gap: gap.sm },
});
