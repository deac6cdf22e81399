import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { postStrings } from '@/i18n/posts';
import { useWords } from '@/i18n/strings';
import { Column, Row } from '../Layout';
import { Photo } from '../photos/Photo';
import { PhotoViewer } from '../photos/PhotoViewer';
import { Tappable } from '../Tappable';

/** Which images share each row, by how many there are. */
const ROWS = [
  [],
  [[0]],
  [[0, 1]],
  [[0, 1, 2]],
  [
    [0, 1],
    [2, 3],
  ],
];
const ASPECT_BY_COLUMNS = [0, 16 / 9, 4 / 3, 1];

/** Its size follows from the count alone, so nothing moves when the images arrive. */
export function ImageGrid({ urls }: { urls: string[] }): ReactElement | null {
  const words = useWords(postStrings);
  // The URLs are held, because a recycled row may come to stand for another post.
  const [viewing, setViewing] = useState<{ urls: string[]; start: number }>();
  if (urls.length === 0) return null;
  return (
    <Column spacing="xs">
      {ROWS[urls.length]?.map((row) => (
        <Row key={row[0]} spacing="xs">
          {row.map((index) => (
            <Tappable
              key={index}
              label={words.photo(index + 1, urls.length)}
              onPress={() => setViewing({ urls, start: index })}
              style={styles.cell}
            >
              <Photo
                url={urls[index] ?? ''}
                thumbnail={urls.length > 1}
                style={{ width: '100%', aspectRatio: ASPECT_BY_COLUMNS[row.length] }}
              />
            </Tappable>
          ))}
        </Row>
      ))}
      {viewing && <PhotoViewer {...viewing} onClose={() => setViewing(undefined)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
