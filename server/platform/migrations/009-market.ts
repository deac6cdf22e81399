export const market = `
create table listings (
  id uuid primary key,
  seller_id uuid not null references users,
  title text not null,
  category text not null check (category in ('shoes', 'uniform', 'ball', 'equipment', 'other')),
  price_krw int not null check (price_krw between 0 and 10000000),
  condition text not null check (condition in ('new', 'like-new', 'used')),
  size text,
  area_text text not null,
  photos text[] not null check (cardinality(photos) between 1 and 6),
  description text not null,
  state text not null default 'active' check (state in ('active', 'reserved', 'sold', 'hidden')),
  -- What undoing a moderator's decision goes back to.
  state_before_hiding text check ((state = 'hidden') = (state_before_hiding is not null)),
  created_at timestamptz(3) not null,
  search_text text not null
);
create index on listings (created_at, id);
create index on listings (category, created_at, id);
create index on listings (seller_id, created_at, id);
create index listings_search on listings using gin (text_grams(search_text)) with (fastupdate = off);
alter index listings_search alter column 1 set statistics 0;
`;
