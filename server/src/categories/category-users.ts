import type {ObjectType} from 'typeorm';
import {Correction} from '../corrections/correction.entity';
import {EntryEntity} from '../entries/entry.entity';
import {LineItem} from '../entries/line-item.entity';
import {RecurringRule} from '../recurring/recurring-rule.entity';

/** What is filed under a category, and moves to Uncategorised when that is deleted. */
export const CATEGORY_USERS: ObjectType<{categoryId: string | null}>[] = [
  EntryEntity,
  LineItem,
  RecurringRule,
  Correction,
];
