import { Image } from 'expo-image';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { thumbnailOf } from '@core/media/photos';
import { onServer } from '@/api/client';
import { colors } from '@/theme';
import { Icon } from '../Icon';

interface PhotoProps {
  url: string;
  /** Loads the small copy. Right for anything up to half the screen's width. */
  thumbnail?: boolean;
  /** Leave it out where the control around the photo has the label. */
  label?: string;
  /** Gives it its size, such as a width and an `aspectRatio`. */
  style?: StyleProp<ViewStyle>;
}

/** A photo cropped to a box that holds its place while it loads, and if it never does. */
export function Photo({ url, thumbnail, label = '', style }: PhotoProps): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <View style={[styles.box, style]}>
      <Image
        source={onServer(thumbnail ? thumbnailOf(url) : url)}
        recyclingKey={url}
        accessibilityLabel={label}
        onError={() => setFailedUrl(url)}
        onLoad={() => setFailedUrl(undefined)}
        style={[StyleSheet.absoluteFill, failedUrl === url && styles.unseen]}
      />
      {failedUrl === url && <Icon name="image" color="edge" />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  unseen: { opacity: 0 },
});
