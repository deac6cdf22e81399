export const courts = `
create table courts (
  id uuid primary key,
  name text not null,
  name_key text not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  geohash text collate "C" not null,
  address_text text not null,
  indoor boolean not null,
  created_by_id uuid references users on delete set null,
  created_at timestamptz not null
);
create index on courts (geohash);
`;
