import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

type Params = Record<string, string | undefined>;

/** State that lives in the screen's address, so that it outlasts Back and a reload and can be linked to. */
export function useScreenParams() {
  const navigation = useNavigation();
  const setParams = useCallback(
    (changes: Params) => navigation.dispatch(CommonActions.setParams(changes)),
    [navigation],
  );
  return [(useRoute().params ?? {}) as Params, setParams] as const;
}
