import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { splitLinks } from '@core/posts/links';
import { showToast } from '@/api/toasts';
import { Text } from '../Text';

/** A real anchor in a browser, which a keyboard can reach and a long press can copy. */
function linkProps(href: string): object {
  if (Platform.OS === 'web')
    return { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer nofollow' } };
  return {
    role: 'link',
    onPress: () => Linking.openURL(href).catch((error: Error) => showToast(error.message, 'bad')),
  };
}

export function LinkedText({ text }: { text: string }): ReactElement {
  const parts = useMemo(() => splitLinks(text), [text]);
  return (
    <Text selectable>
      {parts.map((part, place) =>
        part.isLink ? (
          <Text key={place} color="blue" style={styles.link} {...linkProps(part.text)}>
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
