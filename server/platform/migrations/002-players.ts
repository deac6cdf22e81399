export const players = `
create table cards (
  user_id uuid primary key references users on delete cascade,
  nickname text not null,
  -- Folded for uniqueness. Null once the account is deleted, which frees the nickname.
  nickname_key text constraint cards_nickname_unique unique,
  photo_url text,
  position text not null,
  playstyle text not null,
  level text not null check (level in ('beginner', 'intermediate', 'advanced')),
  three smallint not null check (three between 1 and 10),
  mid smallint not null check (mid between 1 and 10),
  dribble smallint not null check (dribble between 1 and 10),
  pass smallint not null check (pass between 1 and 10),
  speed smallint not null check (speed between 1 and 10),
  stamina smallint not null check (stamina between 1 and 10),
  defense smallint not null check (defense between 1 and 10),
  overall smallint not null,
  look json not null,
  -- The API's Mini, written with the card so that lists pass it through untouched.
  mini json not null,
  updated_at timestamptz not null
);

create table standings (
  user_id uuid primary key references users on delete cascade,
  star_sum int not null default 0,
  rating_count int not null default 0,
  no_show_count int not null default 0,
  games_finished int not null default 0,
  games_hosted int not null default 0,
  tags jsonb not null default '{}',
  -- These two are worked out whenever the player is rated, so that a profile is one row.
  recent_tags jsonb not null default '{}',
  verdicts jsonb not null default '{}'
);

create table overall_history (
  user_id uuid not null references users on delete cascade,
  at timestamptz not null,
  overall smallint not null,
  primary key (user_id, at)
);

create table peer_counts (
  level text not null,
  attribute text not null,
  value smallint not null,
  players int not null,
  primary key (level, attribute, value)
);
`;
