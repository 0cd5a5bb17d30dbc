import { useQuery } from '@tanstack/react-query';
import { call } from '@/lib/api';
import { isCashRequest, REQUEST_TYPES, requestApi, type RequestType, TIME_REQUEST_TYPES } from '@/shared/api/requests';
import { codesOf } from '@/shared/collections';
import { t } from '@/shared/translate';

/** The types of request that this company takes. Until the server has said, they are those that every company does. */
export function useRequestTypes() {
  const query = useQuery({ queryKey: [requestApi.types.path, {}], queryFn: () => call(requestApi.types, {}) });
  const types: RequestType[] = query.data ?? codesOf(TIME_REQUEST_TYPES);
  return {
    query,
    types,
    options: types.map((value) => ({ value, label: t(REQUEST_TYPES[value]) })),
    offersCash: types.some((type) => isCashRequest({ type })),
  };
}
