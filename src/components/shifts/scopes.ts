import type { Scope } from '../../types/rota';

export const SCOPES: readonly { value: Scope; label: string }[] = [
  { value: 'day', label: 'This day' },
  { value: 'later', label: 'This and later days' },
  { value: 'all', label: 'Whole pattern' },
];
