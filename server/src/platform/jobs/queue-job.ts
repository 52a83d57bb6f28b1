import type {EntityManager} from 'typeorm';

/** Queues a job for each payload in the manager's transaction, so that they exist only if that commits. */
export async function queueJob(
  manager: EntityManager,
  name: string,
  ...payloads: object[]
): Promise<void> {
  if (payloads.length > 0) {
    await manager.query(
      'select from json_array_elements($2) payload, graphile_worker.add_job($1, payload)',
      [name, JSON.stringify(payloads)],
    );
  }
}
