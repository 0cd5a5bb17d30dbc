import { CommonActions, StackActions, useNavigation, usePreventRemoveContext } from '@react-navigation/native';

interface Destination {
  screen: string;
  /** A screen with these is about one record, and opens over any other of its kind. */
  params?: object;
}

/** Opens a screen from the sidebar or the search. An unsaved form is closed, not covered, so that it asks at once. */
export function useOpen() {
  const { dispatch } = useNavigation();
  const unsaved = Object.values(usePreventRemoveContext().preventedRoutes).some((route) => route.preventRemove);
  return ({ screen, params }: Destination) => {
    if (params) dispatch(StackActions[unsaved ? 'replace' : 'push'](screen, params));
    else dispatch(unsaved ? StackActions.popTo(screen) : CommonActions.navigate(screen, undefined, { pop: true }));
  };
}
