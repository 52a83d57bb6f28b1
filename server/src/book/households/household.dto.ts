import {householdSchema} from '@tsumoreshi/core/api/households';
import {createZodDto} from 'nestjs-zod';

export class HouseholdDto extends createZodDto(householdSchema) {}
