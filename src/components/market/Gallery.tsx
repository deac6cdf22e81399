import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { photoStrings } from '@/i18n/photos';
import { useWords } from '@/i18n/strings';
import { STROKE, colors } from '@/theme';
import { Column, Row } from '../Layout';
import { Photo } from '../photos/Photo';
import { PhotoViewer } from '../photos/PhotoViewer';
import { Tappable } from '../Tappable';

/** The cover, large, over a row of the others. Each opens the viewer. */
export function Gallery({ urls }: { urls: string[] }): ReactElement {
  const words = useWords(photoStrings);
  const [opened, setOpened] = useState<number | null>(null);
  const [cover, ...others] = urls.map((url, index) => (
    <Tappable
      key={index}
      label={words.nth(index + 1, urls.length)}
      onPress={() => setOpened(index)}
      style={[styles.frame, index > 0 && styles.small]}
    >
      <Photo url={url} thumbnail={index > 0} style={{ aspectRatio: index > 0 ? 1 : 4 / 3 }} />
    </Tappable>
  ));
  return (
    <Column spacing="xs">
      {cover}
      {others.length > 0 && <Row spacing="xs">{others}</Row>}
      {opened !== null && (
        <PhotoViewer urls={urls} start={opened} onClose={() => setOpened(null)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: STROKE, borderColor: colors.line },
  small: { flex: 1, maxWidth: '20%' },
});
