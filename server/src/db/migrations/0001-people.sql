create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  created_at timestamptz not null
);

-- Only an address's newest code counts. Older rows are what the limits are counted from.
create table sign_in_codes (
  id integer primary key generated always as identity,
  address_hash text not null,
  code_hash text not null,
  wrong_tries integer not null default 0,
  created_at timestamptz not null,
  used_at timestamptz
);
create index on sign_in_codes (address_hash, id);

-- One row for each phone that is signed in. A token is good only while its row exists.
create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  last_used_at timestamptz not null
);
create index on sign_ins (user_id);

-- A push token hangs on a sign-in and not on a member, so that signing out takes it away,
-- and a person's two phones both get their notifications.
create table phones (
  push_token text primary key,
  sign_in_id uuid not null references sign_ins on delete cascade,
  language text not null check (language in ('he', 'en'))
);
create index on phones (sign_in_id);

-- Pushes whose receipts have not been read yet.
create table push_tickets (
  id text primary key,
  push_token text not null references phones on delete cascade
);

create table workplaces (
  id uuid primary key default gen_random_uuid(),
  name text not null check (char_length(name) between 1 and 80),
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  radius_m integer not null default 150 check (radius_m = 150),
  timezone text not null default 'Asia/Jerusalem',
  created_at timestamptz not null
);

create type member_role as enum ('manager', 'employee');
create type member_status as enum ('invited', 'active', 'removed');
create type location_consent as enum ('unasked', 'granted', 'declined');

create table members (
  id uuid primary key default gen_random_uuid(),
  workplace_id uuid not null references workplaces,
  user_id uuid references users,
  -- The logins that new invite codes replaced. Their phones may still hold scans.
  former_user_ids uuid[] not null default '{}',
  display_name text not null check (char_length(display_name) between 1 and 80),
  namesake_number integer not null default 1,
  distinct_name text not null generated always as (
    display_name || case when namesake_number > 1 then ' (' || namesake_number::text || ')' else '' end
  ) stored,
  payroll_number text not null default '' check (char_length(payroll_number) <= 20),
  role member_role not null,
  status member_status not null,
  location_consent location_consent not null default 'unasked',
  -- Goes up each time that the member is locked for a write to their records.
  turn integer not null default 0,
  created_at timestamptz not null,
  unique (workplace_id, id),
  constraint one_member_per_person unique (user_id, workplace_id),
  constraint active_member_has_login check (status <> 'active' or user_id is not null)
);

create table invites (
  code text primary key check (char_length(code) = 6),
  workplace_id uuid not null,
  member_id uuid not null unique,
  expires_at timestamptz not null,
  used_at timestamptz,
  foreign key (workplace_id, member_id) references members (workplace_id, id)
);

-- A manager can read every invite code, so none may outlive their rights.
create function end_invites() returns trigger language plpgsql as $$
begin
  delete from invites where workplace_id = old.workplace_id and used_at is null;
  return null;
end $$;

create trigger end_invites after update on members for each row
  when (old.role = 'manager' and new.role <> 'manager')
  execute function end_invites();

create table wrong_invite_tries (
  id integer primary key generated always as identity,
  user_id uuid not null references users on delete cascade,
  tried_at timestamptz not null
);
create index on wrong_invite_tries (user_id, tried_at);

create table tags (
  id uuid primary key default gen_random_uuid(),
  workplace_id uuid not null references workplaces,
  uid text not null check (uid ~ '^([0-9A-F]{2}){4,10}$'),
  label text not null check (char_length(label) between 1 and 80),
  active boolean not null default true,
  -- Its workplace has closed, which frees the sticker for another.
  retired boolean not null default false,
  created_at timestamptz not null
);
create index on tags (workplace_id);
-- Across workplaces, because the tag is what picks a scan's workplace.
create unique index on tags (uid) where not retired;
