import {Reflector} from '@nestjs/core';

export interface JobDeclaration {
  name: string;
  schedule?: string;
  hasOwnLane?: boolean;
}

export const DeclaredJob = Reflector.createDecorator<JobDeclaration>();

/**
 * Makes a provider's method the handler of jobs of that name. It gets the payload, and is
 * retried with back-off while it throws. It can run more than once, so it must be idempotent.
 * Queued jobs outlive a release: a payload of another shape needs another name.
 */
export const JobHandler = (name: string): MethodDecorator =>
  DeclaredJob({name});

/** A `@JobHandler` that waits for a partner. It gets workers of its own, so that a partner that hangs delays no other job. */
export const PartnerJobHandler = (name: string): MethodDecorator =>
  DeclaredJob({name, hasOwnLane: true});

/** Runs a provider's method on a crontab schedule, in UTC, in one of the job processes. */
export const CronJob = (name: string, schedule: string): MethodDecorator =>
  DeclaredJob({name, schedule});
