import { type ReactNode, useDeferredValue } from 'react';
import { Loading } from './states';

/** For rows by the dozen. React draws them in slices, between keys and taps, after the rest of the screen. */
export const Later = ({ children }: { children: ReactNode }) => useDeferredValue(children, <Loading />);
