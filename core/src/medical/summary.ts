import {groupsOf} from '../groups';
import {sumOf} from '../money';
import {foldText} from '../text';
import type {MedicalCost} from './costs';

/** Above this, medical costs usually begin to lower taxable income. */
export const USUAL_THRESHOLD_YEN = 100_000;

export interface MedicalSums {
  paidYen: number;
  reimbursedYen: number;
  netYen: number;
}

export function sumsOf(costs: readonly MedicalCost[]): MedicalSums {
  const paidYen = sumOf(costs, cost => cost.paidYen);
  const reimbursedYen = sumOf(costs, cost => cost.reimbursedYen);
  return {paidYen, reimbursedYen, netYen: paidYen - reimbursedYen};
}

/** Largest first. Names that differ only in width or spacing are one. */
const sharesBy = (costs: readonly MedicalCost[], field: 'person' | 'payee') =>
  groupsOf(costs, cost => foldText(cost[field]))
    .map(own => ({name: own[0][field], costs: own, ...sumsOf(own)}))
    .sort((a, b) => b.netYen - a.netYen);

export type MedicalSummary = ReturnType<typeof medicalSummary>;

/** The costs that qualify, by person and then by payee. */
export function medicalSummary(all: readonly MedicalCost[]) {
  const costs = all.filter(({qualifies}) => qualifies);
  return {
    ...sumsOf(costs),
    people: sharesBy(costs, 'person').map(person => ({
      ...person,
      payees: sharesBy(person.costs, 'payee'),
    })),
  };
}
