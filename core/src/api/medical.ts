import {z} from 'zod';
import {LIMITS} from '../limits';
import {id, text} from './fields';

/** The four kinds of the tax agency's form, in its order. */
export const medicalKind = z.enum(['treatment', 'medicine', 'care', 'other']);

export const medicalDetailsSchema = z.object({
  /** Who it was for. Empty until the member says. */
  person: text(LIMITS.patientNameLength),
  kind: medicalKind,
  /** What insurance paid back. */
  reimbursedYen: z.int().min(0).max(LIMITS.entryYen),
  qualifies: z.boolean(),
});

/** What the member has said of an entry's medical costs, by line. A null `lineId` is the entry itself. */
export const medicalSchema = z
  .array(medicalDetailsSchema.extend({lineId: id.nullable()}))
  .max(LIMITS.linesPerEntry);

export type MedicalKind = z.infer<typeof medicalKind>;
export type MedicalDetails = z.infer<typeof medicalDetailsSchema>;
