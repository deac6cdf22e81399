/** Applied in this order. Once released, a migration never changes: add another. */
import { accounts } from './001-accounts';
import { players } from './002-players';
import { courts } from './003-courts';
import { games } from './004-games';
import { ratings } from './005-ratings';
import { posts } from './006-posts';
import { notifications } from './007-notifications';
import { media } from './008-media';
import { market } from './009-market';
import { chat } from './010-chat';
import { moderation } from './011-moderation';

export const MIGRATIONS: Record<string, string> = {
  '001-accounts': accounts,
  '002-players': players,
  '003-courts': courts,
  '004-games': games,
  '005-ratings': ratings,
  '006-posts': posts,
  '007-notifications': notifications,
  '008-media': media,
  '009-market': market,
  '010-chat': chat,
  '011-moderation': moderation,
};
