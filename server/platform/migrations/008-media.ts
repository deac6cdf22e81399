export const media = `
create table uploads (
  id uuid primary key,
  user_id uuid not null references users,
  state text not null check (state in ('storing', 'loose', 'attached', 'released', 'doomed')),
  created_at timestamptz not null
);
create index on uploads (user_id);
create index on uploads (state, created_at) where state <> 'attached';

create table upload_uses (
  owner_type text not null check (owner_type in ('card', 'post', 'listing')),
  owner_id uuid not null,
  upload_id uuid not null references uploads on delete cascade,
  primary key (owner_type, owner_id, upload_id)
);
create index on upload_uses (upload_id);
`;
