import type { Shelving } from '@/components/records/shelving';

export const DEACTIVATION: Shelving = {
  action: 'Deactivate',
  done: 'Deactivated',
  undo: 'Reactivate',
  undone: 'Reactivated',
  advice:
    'Deactivating signs them out and hides them from lists. Their records stay. Only a recorded separation ends their pay.',
};
