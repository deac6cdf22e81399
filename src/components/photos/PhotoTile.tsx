import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '@/i18n/common';
import { photoStrings } from '@/i18n/photos';
import { useWords } from '@/i18n/strings';
import { STROKE, colors, gap } from '@/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Tag } from '../Tag';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import type { DraftPhoto } from './draftPhotos';
import { Photo } from './Photo';
import { useSending } from './usePhotoUpload';

interface PhotoTileProps {
  photo: DraftPhoto;
  place: number;
  count: number;
  isCover: boolean;
  onUploaded(url: string): void;
  /** Undefined once it is no longer failing. */
  onFailure(message: string | undefined): void;
  onMoveEarlier(): void;
  onRemove(): void;
}

/** One photo of a `PhotoField`. It uploads itself. */
export function PhotoTile({
  photo,
  place,
  count,
  isCover,
  onUploaded,
  onFailure,
  onMoveEarlier,
  onRemove,
}: PhotoTileProps): ReactElement {
  const words = useWords(photoStrings);
  const common = useWords(commonStrings);
  const { progress, failure, retry } = useSending(photo.local, onUploaded);
  const report = useEffectEvent(onFailure);
  useEffect(() => report(failure), [failure]);

  return (
    <View style={[styles.tile, failure !== undefined && styles.failed]}>
      <View>
        <Photo
          thumbnail
          url={photo.url ?? photo.local?.uri ?? ''}
          label={words.nth(place, count)}
          style={styles.photo}
        />
        {isCover && (
          <View style={styles.cover}>
            <Tag text={words.cover} ink="gold" />
          </View>
        )}
        {progress !== null && (
          <View
            role="progressbar"
            aria-label={words.uploading}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(progress * 100)}
            style={styles.veil}
          >
            <View style={styles.track}>
              <View style={[styles.sent, { width: `${Math.max(4, progress * 100)}%` }]} />
            </View>
          </View>
        )}
        {failure !== undefined && (
          <Tappable label={words.retry(place)} onPress={retry} style={styles.veil}>
            <Icon name="reload" color="coral" />
            <Text variant="tag" center>
              {common.retry}
            </Text>
          </Tappable>
        )}
      </View>
      <Row spacing="none" style={styles.controls}>
        <IconButton icon="trash" ink="muted" label={words.remove(place)} onPress={onRemove} />
        {place > 1 && (
          <IconButton icon="arrowLeft" label={words.moveEarlier(place)} onPress={onMoveEarlier} />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderWidth: STROKE, borderColor: colors.line, backgroundColor: colors.panel },
  failed: { borderColor: colors.coral },
  photo: { aspectRatio: 1 },
  cover: { position: 'absolute', top: gap.xs, left: gap.xs },
  veil: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.xs,
    backgroundColor: colors.scrim,
  },
  track: { width: '70%', padding: STROKE, borderWidth: STROKE, borderColor: colors.gold },
  sent: { height: gap.xs, backgroundColor: colors.gold },
  controls: { flexDirection: 'row-reverse', justifyContent: 'space-between' },
});
