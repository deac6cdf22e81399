import { accounts } from './accounts';
import { alerts } from './alerts';
import { chat } from './chat';
import { courts } from './courts';
import { deletion } from './deletion';
import { demo } from './demo';
import { games } from './games';
import { live } from './live';
import { market } from './market';
import { media } from './media';
import { moderation } from './moderation';
import { notifications } from './notifications';
import type { Area } from './platform/area';
import { players } from './players';
import { posts } from './posts';
import { ratings } from './ratings';

export const AREAS: Area[] = [
  live,
  accounts,
  players,
  courts,
  games,
  alerts,
  ratings,
  posts,
  market,
  chat,
  notifications,
  moderation,
  // Before media, whose sweep then removes the erased photos in the same pass.
  deletion,
  media,
  demo,
];
