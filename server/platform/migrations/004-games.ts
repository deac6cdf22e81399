export const games = `
create extension if not exists btree_gist;

create table games (
  id uuid primary key,
  host_id uuid not null references users,
  court_id uuid not null references courts,
  series_id uuid,
  title text not null,
  level text not null check (level in ('beginner', 'intermediate', 'advanced')),
  start_at timestamptz not null,
  duration_min smallint not null check (duration_min between 30 and 240),
  capacity smallint not null check (capacity between 2 and 20),
  format text not null,
  note text not null,
  fee_krw int,
  auto_approve boolean not null,
  status text not null check (status in ('open', 'full', 'cancelled', 'finished')),
  joined_count smallint not null,
  hidden boolean not null default false,
  finished_at timestamptz,
  created_at timestamptz not null,
  check (joined_count between 1 and capacity)
);

-- The host has an entry too, so that one constraint keeps everybody's games apart.
create table entries (
  game_id uuid not null references games on delete cascade,
  user_id uuid not null references users,
  state text not null check (state in ('host', 'pending', 'approved', 'waitlisted', 'removed', 'left')),
  -- The game's time while this entry counts for overlap, else null.
  busy tstzrange,
  created_at timestamptz not null,
  primary key (game_id, user_id),
  constraint entries_no_overlap exclude using gist (user_id with =, busy with &&) where (busy is not null)
);
`;
