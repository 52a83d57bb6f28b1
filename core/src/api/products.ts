import {z} from 'zod';
import {barcode, name} from './fields';

export const productSchema = z.object({barcode, name});

export type Product = z.infer<typeof productSchema>;
