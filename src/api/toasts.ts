import Toast from 'react-native-toast-message';
import { SECOND } from '@core/time';

export interface ToastContent {
  message: string;
  tone: 'good' | 'bad' | 'plain';
  action?: { label: string; onPress(): void };
}

let showing: ToastContent | undefined;

export function showToast(
  message: string,
  tone: ToastContent['tone'] = 'good',
  action?: ToastContent['action'],
): void {
  showing = { message, tone, action };
  Toast.show({
    type: 'notice',
    props: showing,
    visibilityTime: (action ? 10 : tone === 'bad' ? 6 : 3) * SECOND,
    onHide: () => (showing = undefined),
  });
}

/** A sheet draws toasts itself. As it goes, the one that it was showing moves to the screen below. */
export function handToastBack(): void {
  setTimeout(() => showing && showToast(showing.message, showing.tone, showing.action));
}
