import { Linking, Platform } from 'react-native';
import type { Court } from '@core/courts/types';
import { androidMapLink, appleMapLink } from './mapLinks';

/** Rejects on a phone that has no map app. */
export async function openDirections(court: Court): Promise<'opened' | 'copied'> {
  await Linking.openURL(Platform.OS === 'ios' ? appleMapLink(court) : androidMapLink(court));
  return 'opened';
}
