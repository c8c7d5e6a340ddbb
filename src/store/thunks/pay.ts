import { put } from '../../domain/records/changes';
import { ONLY } from '../../types/records/kind';
import type { PayRule } from '../../types/records/pay';
import { commit } from '../commit';
import type { Thunk } from '../state';

export function savePaySchedule(schedule: PayRule): Thunk {
  return commit([put('paySchedule', { ...schedule, id: ONLY })]);
}
