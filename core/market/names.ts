import type { Phrase } from '../language';
import type { Category, Condition, ListingState } from './types';

export const categoryNames = {
  shoes: { en: 'Shoes', ko: '농구화' },
  uniform: { en: 'Uniform', ko: '유니폼' },
  ball: { en: 'Ball', ko: '농구공' },
  equipment: { en: 'Equipment', ko: '장비' },
  other: { en: 'Other', ko: '기타' },
} satisfies Record<Category, Phrase>;

export const conditionNames = {
  new: { en: 'New', ko: '새 상품' },
  'like-new': { en: 'Like new', ko: '거의 새것' },
  used: { en: 'Used', ko: '사용감 있음' },
} satisfies Record<Condition, Phrase>;

export const listingStateNames = {
  active: { en: 'For sale', ko: '판매 중' },
  reserved: { en: 'Reserved', ko: '예약 중' },
  sold: { en: 'Sold', ko: '판매 완료' },
  hidden: { en: 'Hidden', ko: '숨김' },
} satisfies Record<ListingState, Phrase>;
