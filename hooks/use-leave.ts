import { leaveApi } from '@/shared/api/leave';
import { useApi } from './use-api';

// With an employee's id these read as HR, and without one they read the signed-in person's own.

export const useLeaveBalances = (id: string | undefined) =>
  useApi(id ? leaveApi.balances : leaveApi.myBalances, id ? { id } : {});

export const useLeaveLedger = (id: string | undefined, leaveTypeId: string) =>
  useApi(id ? leaveApi.ledger : leaveApi.myLedger, { id, leaveTypeId });
