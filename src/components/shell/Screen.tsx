/** The one screen shell: safe areas, the header, the keyboard, and the offline and suspension banners. */
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '@/api/online';
import { useMe } from '@/api/session';
import { commonStrings } from '@/i18n/common';
import { useWords } from '@/i18n/strings';
import { goBack } from '@/navigation/gate';
import { STROKE, colors, gap } from '@/theme';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';

interface ScreenProps {
  title?: string;
  /** A screen of the tab bar: no back button, and the bar keeps it clear of the home indicator. */
  tab?: boolean;
  /** In the header, right after the title. */
  beside?: ReactNode;
  actions?: ReactNode;
  /** Stays under the header while the body scrolls. */
  pinned?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pads and scrolls the body. Leave it off for a body that is its own list. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Screen({
  title,
  tab,
  beside,
  actions,
  pinned,
  footer,
  scroll,
  children,
}: ScreenProps): ReactElement {
  const words = useWords(commonStrings);
  const insets = useSafeAreaInsets();
  const online = useIsOnline();
  const suspended = useMe()?.status === 'suspended';

  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: tab ? 0 : insets.bottom }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Row spacing="xs" style={[styles.header, tab && styles.tabHeader]}>
          {!tab && <IconButton icon="chevronLeft" ink="gold" label={words.back} onPress={goBack} />}
          <Row spacing="md" grow>
            {title ? (
              <Text
                variant="title"
                color="gold"
                role="heading"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.title}
              >
                {title}
              </Text>
            ) : null}
            {beside}
          </Row>
          {actions}
        </Row>
        {!online && <Banner text={words.offlineBanner} />}
        {suspended && <Banner text={words.suspendedBanner} />}
        {pinned}
        {scroll ? <ScrollBody>{children}</ScrollBody> : <View style={styles.fill}>{children}</View>}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      style={styles.fill}
      contentContainerStyle={styles.body}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

function Banner({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="panel" role="alert" style={styles.banner}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  header: { minHeight: 52, paddingHorizontal: gap.xs },
  tabHeader: { paddingLeft: gap.lg },
  title: { flexShrink: 1 },
  banner: {
    backgroundColor: colors.orange,
    paddingHorizontal: gap.lg,
    paddingVertical: gap.xs,
    marginBottom: gap.xs,
    fontWeight: '700',
  },
  body: { flexGrow: 1, padding: gap.lg, paddingTop: gap.xs, gap: gap.md },
  footer: {
    paddingHorizontal: gap.lg,
    paddingVertical: gap.md,
    gap: gap.sm,
    borderTopWidth: STROKE,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
});
