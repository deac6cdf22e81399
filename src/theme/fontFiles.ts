import { PressStart2P_400Regular } from '@expo-google-fonts/press-start-2p/400Regular';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { pixelFaceFile } from './pixelFace';
import { faces } from './type';

export const fontFiles = {
  [faces.pixel]: pixelFaceFile,
  [faces.arcade]: PressStart2P_400Regular,
  [faces.mono]: SpaceMono_400Regular,
};
