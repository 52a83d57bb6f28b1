import type {EntityManager} from 'typeorm';

/** Queues a job in the manager's transaction, so that it exists only if that commits. */
export async function queueJob(
  manager: EntityManager,
  name: string,
  payload: object,
): Promise<void> {
  await manager.query('select from graphile_worker.add_job($1, $2::json)', [
    name,
    JSON.stringify(payload),
  ]);
}
