-- Labour law keeps attendance records for seven years. They run from the later of a record's
-- date and its creation, so that editing a date cannot purge it.
create function retention_cutoff() returns timestamptz language sql stable
  return now() - interval '7 years';

create function refuse_removal() returns trigger language plpgsql as $$
begin
  raise exception 'Attendance records are kept for seven years';
end $$;

create trigger keep_young before delete on shifts for each row
  when (greatest(old.start_at, old.created_at) >= retention_cutoff())
  execute function refuse_removal();

create trigger keep_young before delete on correction_requests for each row
  when (old.shift_id is null and greatest(old.proposed_start, old.created_at) >= retention_cutoff())
  execute function refuse_removal();

create trigger keep_age before update of created_at on shifts for each row
  execute function refuse_removal();
create trigger keep_age before update of created_at on correction_requests for each row
  execute function refuse_removal();
create trigger keep_as_scanned before update on clock_events for each row
  execute function refuse_removal();

-- These go with their shift, and not before. When the delete cascades, the shift is already gone.
create function keep_with_shift() returns trigger language plpgsql as $$
begin
  if exists (select from shifts where id = old.shift_id) then
    raise exception 'Attendance records are kept for seven years, and go only with their shift';
  end if;
  return old;
end $$;

create trigger keep_with_shift before delete on clock_events for each row
  execute function keep_with_shift();
create trigger keep_with_shift before delete on correction_requests for each row
  execute function keep_with_shift();
create trigger keep_with_shift before delete on audit_entries for each row
  execute function keep_with_shift();

create trigger keep_all before truncate on shifts execute function refuse_removal();
create trigger keep_all before truncate on clock_events execute function refuse_removal();
create trigger keep_all before truncate on correction_requests execute function refuse_removal();
create trigger keep_all before truncate on audit_entries execute function refuse_removal();

-- For the nightly purge. Rows arrive in time order, which is what these tiny indexes need.
create index on shifts using brin (created_at);
create index on scans using brin (server_time);
