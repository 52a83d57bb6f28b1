import {id} from '@tsumoreshi/core/api/fields';
import {createZodDto} from 'nestjs-zod';
import {z} from 'zod';

export class IdParam extends createZodDto(z.object({id})) {}
