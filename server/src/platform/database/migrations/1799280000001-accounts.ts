import type {MigrationInterface, QueryRunner} from 'typeorm';

export class Accounts1799280000001 implements MigrationInterface {
  name = 'Accounts1799280000001';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      create table members (
        id uuid primary key,
        auth_user_id text not null unique,
        email text,
        month_start_day smallint not null default 1 check (month_start_day between 1 and 28),
        wallpaper_key text,
        review_sharing boolean not null default false,
        review_consent_at timestamptz,
        review_id uuid not null,
        card_hash text unique,
        card_reference text,
        card_number_masked text not null default '',
        card_linked_at timestamptz,
        created_at timestamptz not null default now(),
        constraint members_card_check
          check (num_nulls(card_hash, card_reference, card_linked_at) in (0, 3)),
        constraint members_consent_check check (review_sharing = (review_consent_at is not null))
      );

      create table sessions (
        id uuid primary key,
        member_id uuid references members on delete set null,
        generation integer not null,
        refreshed_at timestamptz not null default now()
      );
      create index on sessions (member_id);

      create table rate_limits (
        key varchar(255) primary key,
        points integer not null default 0,
        expire bigint
      );

      create table products (
        barcode text primary key,
        name text not null
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('drop table products, rate_limits, sessions, members');
  }
}
