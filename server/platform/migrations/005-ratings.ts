export const ratings = `
-- In both tables, rater_id is null once the rater's account has been erased.
create table ratings (
  game_id uuid not null references games,
  rater_id uuid references users,
  ratee_id uuid not null references users,
  stars smallint not null check (stars between 1 and 5),
  tags text[] not null,
  created_at timestamptz not null,
  constraint ratings_once unique (game_id, ratee_id, rater_id),
  check (rater_id <> ratee_id)
);
create index on ratings (ratee_id, created_at);
create index on ratings (rater_id, game_id);

-- Each rater's latest answers about a player's level and strengths.
create table verdicts (
  ratee_id uuid not null references users,
  rater_id uuid references users,
  level_felt text check (level_felt in ('lower', 'right', 'higher')),
  standouts text[] not null,
  unique (ratee_id, rater_id)
);
create index on verdicts (rater_id);
`;
