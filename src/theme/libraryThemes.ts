/** Our look, in the shapes that Paper and the router ask for. */
import { DarkTheme } from 'expo-router';
import { MD3DarkTheme } from 'react-native-paper';
import { colors } from './colors';

export const paperTheme = {
  ...MD3DarkTheme,
  roundness: 0,
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.gold,
    onPrimary: colors.panel,
    background: colors.ground,
    surface: colors.panel,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.edge,
    error: colors.coral,
    onError: colors.panel,
    backdrop: colors.scrim,
  },
};

export const routerTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.gold,
    background: colors.ground,
    card: colors.ground,
  },
};
