-- Triggers announce changes, so that no code path can forget to.
create function announce_change() returns trigger language plpgsql as $$
begin
  perform pg_notify('workplace_changed', new.workplace_id::text);
  return null;
end $$;

create trigger announce_change after insert or update on shifts
  for each row execute function announce_change();
create trigger announce_new after insert on members
  for each row execute function announce_change();
-- Locking a member changes only their turn, which no screen shows.
create trigger announce_change after update on members
  for each row when (new.turn = old.turn) execute function announce_change();
create trigger announce_change after insert or update on correction_requests
  for each row execute function announce_change();
create trigger announce_change after insert or update on audit_entries
  for each row execute function announce_change();
create trigger announce_change after insert or update on tags
  for each row execute function announce_change();
create trigger announce_change after insert or update on invites
  for each row execute function announce_change();

-- Makes the stream check its viewers again, and drop the one who signed out.
create function announce_sign_out() returns trigger language plpgsql as $$
begin
  perform pg_notify('workplace_changed', workplace_id::text)
    from members where user_id = old.user_id and role = 'manager';
  return null;
end $$;

create trigger announce_sign_out after delete on sign_ins
  for each row execute function announce_sign_out();
