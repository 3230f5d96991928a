-- Only ever added to. A month's settings are the defaults, with each change that applies to that
-- month laid over them in the order in which the changes were made.
create table pay_rule_changes (
  id integer primary key generated always as identity,
  workplace_id uuid not null references workplaces,
  -- Null for a change to the whole workplace.
  member_id uuid references members on delete cascade,
  from_month text not null check (from_month ~ '^\d{4}-\d\d$'),
  settings jsonb not null,
  author_name text not null,
  created_at timestamptz not null
);
create index on pay_rule_changes (workplace_id);

create table report_exports (
  workplace_id uuid not null references workplaces,
  month text not null,
  number integer not null,
  author_name text not null,
  created_at timestamptz not null,
  totals jsonb not null,
  differences jsonb not null,
  primary key (workplace_id, month, number)
);

create trigger announce_change after insert on pay_rule_changes
  for each row execute function announce_change();
create trigger announce_change after insert on report_exports
  for each row execute function announce_change();
