import type { Strings } from './strings';

export const marketStrings = {
  search: { en: 'Search the market', ko: '장터 검색' },
  category: { en: 'Category', ko: '종류' },
  all: { en: 'All', ko: '전체' },
  sell: { en: 'Sell something', ko: '내 물건 팔기' },
  mine: { en: 'My listings', ko: '내 판매 글' },
  minePitch: {
    en: 'Sell or give away the gear that you no longer use.',
    ko: '쓰지 않는 농구 용품을 팔거나 나눔해 보세요.',
  },
  emptyTitle: { en: 'Nothing for sale yet', ko: '아직 올라온 물건이 없어요' },
  mineEmptyTitle: { en: 'You have no listings', ko: '아직 올린 물건이 없어요' },
  noMatchTitle: { en: 'Nothing matches', ko: '찾는 물건이 없어요' },
  noMatchBody: {
    en: 'Try another word or category.',
    ko: '다른 검색어나 종류로 찾아보세요.',
  },
  showAll: { en: 'Look in every category', ko: '모든 종류에서 찾기' },

  condition: { en: 'Condition', ko: '상태' },
  size: { en: 'Size', ko: '사이즈' },
  area: { en: 'Area', ko: '거래 지역' },
  seller: { en: 'Seller', ko: '판매자' },
  listing: { en: 'Listing', ko: '판매 글' },
  noPayment: {
    en: 'Courtmate is not a party to the sale and handles no payment.',
    ko: '코트메이트는 거래 당사자가 아니며, 결제에 관여하지 않아요.',
  },
  chat: { en: 'Chat with seller', ko: '판매자와 채팅' },
  markReserved: { en: 'Mark reserved', ko: '예약 중으로' },
  markActive: { en: 'Back on sale', ko: '판매 중으로' },
  markSold: { en: 'Mark sold', ko: '판매 완료로' },
  soldTitle: { en: 'Mark it as sold?', ko: '판매 완료로 바꿀까요?' },
  soldBody: {
    en: 'This is final: a sold listing cannot be edited, reopened or deleted.',
    ko: '판매 완료된 글은 수정하거나 되돌리거나 삭제할 수 없어요.',
  },
  soldNote: {
    en: 'This item is sold, so the listing is read-only.',
    ko: '판매가 끝나서 더는 바꿀 수 없는 글이에요.',
  },
  hiddenNote: {
    en: 'A moderator hid this listing. Only you can see it.',
    ko: '운영진이 숨긴 글이에요. 나에게만 보여요.',
  },
  deleteTitle: { en: 'Delete this listing?', ko: '판매 글을 삭제할까요?' },
  deleteBody: {
    en: 'It goes for good, with its photos. Chats about it stay.',
    ko: '사진과 함께 삭제되고 되돌릴 수 없어요. 나눈 채팅은 남아요.',
  },
  deleted: { en: 'Listing deleted.', ko: '판매 글을 삭제했어요.' },
} satisfies Strings;

export const listingFormStrings = {
  newTitle: { en: 'New listing', ko: '내 물건 팔기' },
  editTitle: { en: 'Edit listing', ko: '판매 글 수정' },
  photos: { en: 'Photos', ko: '사진' },
  title: { en: 'Title', ko: '제목' },
  titleExample: { en: 'What are you selling?', ko: '어떤 물건인가요?' },
  price: { en: 'Price (KRW)', ko: '가격 (원)' },
  priceHint: { en: 'Enter 0 to give it away.', ko: '0을 입력하면 나눔이에요.' },
  shownAs: {
    en: (price: string) => `Shown as ${price}`,
    ko: (price: string) => `${price}으로 표시돼요.`,
  },
  size: { en: 'Size (optional)', ko: '사이즈 (선택)' },
  sizeExample: { en: '270, XL, size 7', ko: '270, XL, 7호' },
  areaExample: { en: 'Where you can meet', ko: '만나서 거래할 동네나 역' },
  description: { en: 'Description', ko: '설명' },
  descriptionExample: {
    en: 'How long you used it, any wear, and when you can meet',
    ko: '사용 기간, 하자 여부, 거래 가능한 시간을 적어 주세요',
  },
  check: {
    en: (fields: string) => `Check: ${fields}`,
    ko: (fields: string) => `확인해 주세요: ${fields}`,
  },
  publish: { en: 'Publish', ko: '올리기' },
  published: { en: 'Your listing is up.', ko: '판매 글을 올렸어요.' },
  saved: { en: 'Listing saved.', ko: '판매 글을 수정했어요.' },
  locked: { en: 'This listing cannot be edited', ko: '수정할 수 없는 글이에요' },
  lockedBody: {
    en: 'Only its seller can edit a listing, and only until it is sold or hidden.',
    ko: '판매 중이거나 예약 중인 글만 판매자가 수정할 수 있어요.',
  },
  view: { en: 'View the listing', ko: '판매 글 보기' },
} satisfies Strings;
