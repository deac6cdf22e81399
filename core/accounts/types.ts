import type { Card } from '../card/types';

export type AccountStatus = 'active' | 'suspended' | 'deleted';

export interface Me {
  id: string;
  nickname: string | null;
  isModerator: boolean;
  status: AccountStatus;
  card: Card | null;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  user: Me;
}
