import { officeApi } from '@/shared/api/offices';
import { useApi } from './use-api';

/** A company with one office is never asked which. */
export const useHasSeveralOffices = () => (useApi(officeApi.list, { limit: 1 }).data?.total ?? 0) > 1;
