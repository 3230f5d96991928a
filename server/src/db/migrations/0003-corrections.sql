create type request_kind as enum ('exit_claim', 'correction', 'missing_shift');
create type request_state as enum ('pending', 'approved', 'rejected', 'superseded', 'withdrawn');

create table correction_requests (
  id uuid primary key default gen_random_uuid(),
  -- Orders rows that two servers, with two clocks, may have written.
  position bigint generated always as identity,
  kind request_kind not null,
  workplace_id uuid not null,
  by_member uuid not null,
  shift_id uuid references shifts on delete cascade,
  proposed_start whole_minute,
  proposed_end whole_minute,
  -- Deferred, because a scan's verdict is the last thing that its transaction stores.
  start_scan_id uuid references scans deferrable initially deferred,
  end_scan_id uuid references scans deferrable initially deferred,
  reason text check (char_length(reason) <= 500),
  created_at timestamptz not null,
  state request_state not null default 'pending',
  decided_by uuid references members,
  decision_reason text check (char_length(decision_reason) <= 500),
  decided_at timestamptz,
  foreign key (workplace_id, by_member) references members (workplace_id, id),
  constraint names_a_time check (proposed_start is not null or proposed_end is not null),
  constraint names_its_shift check (shift_id is not null or kind = 'missing_shift'),
  constraint decision_has_decider check ((state in ('approved', 'rejected')) = (decided_by is not null)),
  constraint rejection_has_reason check (state <> 'rejected' or decision_reason is not null)
);
create unique index one_pending_request on correction_requests (workplace_id, shift_id)
  where state = 'pending';
create index on correction_requests (shift_id);
create index on correction_requests (by_member, coalesce(decided_at, 'infinity'));
create index on correction_requests (by_member) where shift_id is null;
create index on correction_requests (decided_by);
create index on correction_requests (start_scan_id) where start_scan_id is not null;
create index on correction_requests (end_scan_id) where end_scan_id is not null;

-- A request as the API gives it.
create view request_details as
select
  request.*,
  request.by_member as member_id,
  members.distinct_name as display_name,
  decider.distinct_name as decided_by_name,
  shifts.start_at as shift_start,
  shifts.end_at as shift_end,
  (select to_jsonb(scans) from scans where id = request.start_scan_id) as start_scan,
  (select to_jsonb(scans) from scans where id = request.end_scan_id) as end_scan
from correction_requests as request
join members on members.id = request.by_member
left join members as decider on decider.id = request.decided_by
left join shifts on shifts.id = request.shift_id;

create type audit_action as enum
  ('added', 'edited', 'closed', 'voided', 'approved', 'rejected', 'replied');
create type audit_field as enum ('start_at', 'end_at', 'status');
create type employee_response as enum ('none', 'accepted', 'disputed');

-- The entries of one act share a change_id. An act that changed no field has one entry with none.
create table audit_entries (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  change_id uuid not null,
  action audit_action not null,
  shift_id uuid not null references shifts on delete cascade,
  workplace_id uuid not null,
  member_id uuid not null,
  actor_member uuid not null references members,
  field audit_field,
  old_value text,
  new_value text,
  reason text check (char_length(reason) <= 500),
  created_at timestamptz not null,
  employee_response employee_response not null default 'none',
  employee_comment text check (char_length(employee_comment) <= 500),
  responded_at timestamptz,
  awaits_answer boolean not null generated always as (
    action in ('added', 'edited', 'closed', 'voided')
    and actor_member <> member_id
    and employee_response = 'none'
  ) stored,
  foreign key (workplace_id, member_id) references members (workplace_id, id),
  constraint has_reason check (action = 'approved' or char_length(coalesce(reason, '')) >= 3)
);
create index on audit_entries (shift_id);
create index on audit_entries (change_id);
create index on audit_entries (actor_member);
create index on audit_entries (member_id) where awaits_answer;
create index on audit_entries (member_id, created_at) where action = 'replied';
create index on audit_entries (workplace_id)
  where employee_response = 'disputed' or actor_member = member_id;

create function keep_audit_entry() returns trigger language plpgsql as $$
declare
  response constant text[] :=
    array['employee_response', 'employee_comment', 'responded_at', 'awaits_answer'];
begin
  if not old.awaits_answer
    or new.employee_response = 'none'
    or to_jsonb(new) - response <> to_jsonb(old) - response
  then
    raise exception 'An audit entry never changes, except that its response is written once';
  end if;
  return new;
end $$;

create trigger keep_audit_entry before update on audit_entries
  for each row execute function keep_audit_entry();

-- The flags in Approvals. The dispute itself stays in the audit entries.
create table open_disputes (
  change_id uuid primary key,
  shift_id uuid not null references shifts on delete cascade,
  workplace_id uuid not null references workplaces
);
create index on open_disputes (workplace_id);
create index on open_disputes (shift_id);
