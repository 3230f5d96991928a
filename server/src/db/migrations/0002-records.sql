create extension if not exists btree_gist;

create type shift_status as enum ('open', 'pending_exit', 'closed', 'voided');
create type time_source as enum ('tag', 'held_scan', 'employee_claim', 'manager');
create type direction as enum ('in', 'out');
create domain whole_minute as timestamptz check (extract(epoch from value) % 60 = 0);

create table shifts (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null,
  workplace_id uuid not null,
  start_at whole_minute not null,
  end_at whole_minute,
  claimed_end_at whole_minute,
  start_source time_source not null,
  end_source time_source,
  start_synced_late boolean not null default false,
  end_synced_late boolean not null default false,
  status shift_status not null,
  left_area_at timestamptz,
  reminded_at timestamptz,
  created_at timestamptz not null,
  foreign key (workplace_id, member_id) references members (workplace_id, id),
  constraint ends_after_start check (end_at > start_at),
  constraint at_most_24_hours check (end_at - start_at <= interval '24 hours'),
  constraint end_has_source check ((end_at is null) = (end_source is null)),
  constraint only_closed_has_end check (status = 'voided' or (status = 'closed') = (end_at is not null)),
  constraint only_stopped_has_claim check (claimed_end_at is null or status = 'pending_exit'),
  -- An unfinished shift covers its first minute, or up to its claimed end.
  -- The range is in UTC because an index may not add an interval to a timestamptz.
  constraint no_overlap exclude using gist (
    member_id with =,
    tsrange(
      start_at at time zone 'UTC',
      greatest(
        start_at at time zone 'UTC' + interval '1 minute',
        coalesce(end_at, claimed_end_at) at time zone 'UTC'
      )
    ) with &&
  ) where (status <> 'voided')
);
create unique index one_open_shift on shifts (workplace_id, member_id) where status = 'open';
create index on shifts (member_id, start_at);
create index on shifts (workplace_id, start_at);
create index on shifts (workplace_id) where status = 'pending_exit';
create index on shifts (member_id) where status = 'pending_exit';

-- A shift as the API gives it.
create view named_shifts as
select shifts.id, shifts.workplace_id, member_id, distinct_name as display_name, shifts.status,
  start_at, start_source, start_synced_late, end_at, end_source, end_synced_late,
  claimed_end_at, left_area_at
from shifts join members on members.id = member_id;

create table clock_events (
  id uuid primary key default gen_random_uuid(),
  shift_id uuid not null references shifts on delete cascade,
  kind direction not null,
  tag_id uuid not null references tags,
  device_time timestamptz not null,
  server_time timestamptz not null,
  scanned_at timestamptz not null check (scanned_at <= server_time)
);
create index on clock_events (shift_id);

create type scan_outcome as enum ('clocked_in', 'clocked_out', 'ignored', 'held', 'refused');

-- The verdict on every scan, so that the same id again gets the same one. It has no foreign keys:
-- a verdict outlives a deleted account, and each key would slow every scan.
create table scans (
  id uuid primary key,
  user_id uuid not null,
  member_id uuid,
  tag_id uuid,
  shift_id uuid,
  intent direction not null,
  device_time timestamptz not null,
  server_time timestamptz not null,
  scanned_at timestamptz not null,
  late boolean not null,
  outcome scan_outcome not null,
  held_reason text check ((outcome = 'held') = (held_reason is not null)),
  refusal_code text check ((outcome = 'refused') = (refusal_code is not null))
);
create index on scans (member_id, scanned_at);

-- The member's open shift and all after it; with none open, the latest one.
create function recent_shifts(workplace uuid, member uuid) returns setof named_shifts
language sql stable as $$
  select * from named_shifts
  where member_id = member and status <> 'voided' and start_at >= coalesce(
    (select start_at from shifts where workplace_id = workplace and member_id = member and status = 'open'),
    (select max(start_at) from shifts where member_id = member and status <> 'voided')
  )
  order by start_at
$$;

-- It returns a table so that PostgreSQL plans it as part of the calling query.
create function last_clocking(member uuid) returns table (at timestamptz) language sql stable as $$
  select max(scanned_at) from scans
  where member_id = member and outcome in ('clocked_in', 'clocked_out')
$$;

-- Locks the member, unless someone else has had the lock since this turn was read.
create function take_turn(member uuid, turn_read integer) returns void language plpgsql as $$
begin
  update members set turn = turn + 1 where id = member and turn = turn_read;
  if not found then
    raise serialization_failure;
  end if;
end $$;
