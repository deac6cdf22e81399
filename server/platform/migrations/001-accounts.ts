export const accounts = `
create table users (
  id uuid primary key,
  email text constraint users_email_unique unique,
  password_hash text,
  phone text constraint users_phone_unique unique,
  status text not null default 'active' check (status in ('active', 'suspended', 'deleted')),
  hidden boolean not null default false,
  is_moderator boolean not null default false,
  is_sample boolean not null default false,
  push_token text,
  created_at timestamptz not null,
  deleted_at timestamptz,
  -- When the erasing job is next due for this deleted account.
  erase_at timestamptz
);
create index on users (erase_at) where erase_at is not null;
create index users_concealed on users (id) where hidden or status = 'deleted';

create table sessions (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null
);
create index on sessions (user_id);

create table refresh_tokens (
  hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  expires_at timestamptz not null,
  rotated_at timestamptz
);
create index on refresh_tokens (session_id);
create index on refresh_tokens (expires_at);

create table phone_codes (
  phone_hash text primary key,
  code_hash text not null,
  wrong_tries smallint not null,
  expires_at timestamptz not null
);

create table reset_links (
  hash text primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on reset_links (user_id);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id);
create index on blocks (blocker_id, created_at, blocked_id);

create table stored_replies (
  user_id uuid not null references users on delete cascade,
  key text not null,
  reply json,
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index on stored_replies (created_at);

create unlogged table rate_counters (
  key text primary key,
  hits int not null,
  resets_at timestamptz not null
);

create unlogged table sweep_pauses (
  id uuid primary key,
  name text not null,
  until timestamptz not null
);
`;
