export const chat = `
create table conversations (
  id uuid primary key,
  low_id uuid not null references users,
  high_id uuid not null references users,
  subject_type text not null check (subject_type in ('game', 'listing', 'direct')),
  -- No foreign key: a conversation outlives its subject.
  subject_id uuid,
  last_seq int not null default 0,
  check (low_id < high_id),
  constraint conversations_one_per_subject unique nulls not distinct (low_id, high_id, subject_type, subject_id)
);

create table conversation_members (
  conversation_id uuid not null references conversations on delete cascade,
  user_id uuid not null references users,
  other_id uuid not null references users,
  read_seq int not null default 0,
  unread int not null default 0 check (unread >= 0),
  -- Null keeps a conversation out of the list of someone who was never written to.
  active_at timestamptz,
  primary key (conversation_id, user_id)
);
create index on conversation_members (user_id, active_at desc, conversation_id desc);
create index on conversation_members (user_id) where unread > 0;

create table messages (
  id uuid primary key,
  conversation_id uuid not null references conversations on delete cascade,
  seq int not null,
  sender_id uuid not null references users,
  body text not null,
  client_id text,
  hidden boolean not null default false,
  created_at timestamptz not null,
  unique (conversation_id, seq),
  unique (conversation_id, sender_id, client_id)
);
`;
