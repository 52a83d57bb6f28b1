import {sql} from './harness';

/**
 * Has PostgreSQL note each row that is written, in the writer's own transaction, for every table and the job
 * queue but not the counts of calls. The function returned names the tables written since it was last called.
 */
export async function watchWrites(stack) {
  await sql(
    stack,
    `CREATE SCHEMA watch;
    CREATE UNLOGGED TABLE watch.writes (name text);
    CREATE FUNCTION watch.note() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN INSERT INTO watch.writes VALUES (TG_TABLE_NAME); RETURN NULL; END $$;
    DO $$ DECLARE watched text; BEGIN
      FOR watched IN
        SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits'
        UNION SELECT 'graphile_worker._private_jobs'
      LOOP
        EXECUTE format(
          'CREATE TRIGGER watch AFTER INSERT OR UPDATE OR DELETE ON %s FOR EACH ROW EXECUTE FUNCTION watch.note()',
          watched);
      END LOOP;
    END $$`,
  );
  return async () =>
    (
      await sql(
        stack,
        'WITH taken AS (DELETE FROM watch.writes RETURNING name) SELECT DISTINCT name FROM taken',
      )
    ).map(({name}) => name);
}
