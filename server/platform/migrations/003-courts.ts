export const courts = `
create table courts (
  id uuid primary key,
  name text not null,
  -- The name and then the address, folded for search.
  name_key text collate "C" not null,
  lat double precision not null check (lat between -85 and 85),
  lng double precision not null check (lng between -180 and 180),
  geohash text collate "C" not null,
  address_text text not null,
  indoor boolean not null,
  created_by_id uuid references users on delete set null,
  created_at timestamptz not null
);
create index courts_by_cell on courts (left(geohash, 5));
create index courts_by_name on courts (left(name_key, 100), id);
create index on courts (created_by_id) where created_by_id is not null;
`;
