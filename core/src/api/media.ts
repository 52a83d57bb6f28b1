import {z} from 'zod';
import {id} from './fields';

/** SHA-256 of the bytes as they were uploaded, in hex. */
export const imageHash = z.string().regex(/^[0-9a-f]{64}$/);

export const uploadSchema = z.object({key: id, imageHash});

/** The phone's own name for an upload, by which it can ask whether that arrived. */
export const uploadQuerySchema = z.object({uploadId: id.optional()});

export type Upload = z.infer<typeof uploadSchema>;
