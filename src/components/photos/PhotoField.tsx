import { useLayoutEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import uuid from 'react-native-uuid';
import { showToast } from '@/api/toasts';
import { photoStrings } from '@/i18n/photos';
import { useWords } from '@/i18n/strings';
import { STROKE, colors, gap } from '@/theme';
import { FieldFrame } from '../forms/Field';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { choosePhotos } from './choosePhotos';
import type { DraftPhoto } from './draftPhotos';
import { PhotoTile } from './PhotoTile';

interface PhotoFieldProps {
  label: string;
  value: DraftPhoto[];
  onChange(photos: DraftPhoto[]): void;
  max: number;
  /** Marks the first photo as the one that lists show. */
  withCover?: boolean;
  error?: string;
  hint?: string;
}

function movedEarlier(photos: DraftPhoto[], index: number): DraftPhoto[] {
  const moved = [...photos];
  moved.splice(index - 1, 0, ...moved.splice(index, 1));
  return moved;
}

/** Several photos in order. Each starts uploading as soon as it is picked. */
export function PhotoField({
  label,
  value,
  onChange,
  max,
  withCover = false,
  error,
  hint,
}: PhotoFieldProps): ReactElement {
  const words = useWords(photoStrings);
  const [failures, setFailures] = useState<Record<string, string | undefined>>({});

  // Two uploads can finish between renders, and the second must build on the first.
  const latest = useRef({ value, onChange });
  useLayoutEffect(() => {
    latest.current = { value, onChange };
  });
  const change = (edit: (photos: DraftPhoto[]) => DraftPhoto[]): void => {
    latest.current.value = edit(latest.current.value);
    latest.current.onChange(latest.current.value);
  };

  const add = async (): Promise<void> => {
    const picked = await choosePhotos(max - value.length);
    if (picked.length === 0) return;
    const added = picked.map((local) => ({ key: uuid.v4(), local }));
    if (latest.current.value.length + added.length > max) showToast(words.tooMany(max), 'plain');
    change((photos) => [...photos, ...added].slice(0, max));
  };

  const counter = (
    <Text variant="caption" color="muted">
      {value.length}/{max}
    </Text>
  );
  const failure = value.map(({ key }) => failures[key]).find(Boolean);
  return (
    <FieldFrame label={label} corner={counter} error={failure ?? error} hint={hint}>
      <View style={styles.grid}>
        {value.map((photo, index) => {
          const { key } = photo;
          return (
            <View key={key} style={styles.cell}>
              <PhotoTile
                photo={photo}
                place={index + 1}
                count={value.length}
                isCover={withCover && index === 0}
                onUploaded={(url) =>
                  change((photos) => photos.map((one) => (one.key === key ? { key, url } : one)))
                }
                onFailure={(message) => setFailures((known) => ({ ...known, [key]: message }))}
                onMoveEarlier={() => change((photos) => movedEarlier(photos, index))}
                onRemove={() => change((photos) => photos.filter((one) => one.key !== key))}
              />
            </View>
          );
        })}
        {value.length < max && (
          <View style={styles.cell}>
            <Tappable
              label={null}
              onPress={() => void add()}
              style={[styles.add, Boolean(error) && value.length === 0 && styles.missing]}
            >
              <Icon name="camera" color="gold" />
              <Text variant="tag" color="gold" center>
                {words.add}
              </Text>
            </Tappable>
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -STROKE },
  cell: { width: '33.33%', padding: STROKE },
  add: {
    flexGrow: 1,
    minHeight: 96,
    alignItems: 'center',
    gap: gap.xs,
    padding: gap.xs,
    borderWidth: STROKE,
    borderStyle: 'dashed',
    borderColor: colors.edge,
    backgroundColor: colors.panel,
  },
  missing: { borderColor: colors.coral },
});
