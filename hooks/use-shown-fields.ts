import { useEffect } from 'react';
import { type Control, type FieldValues, get, set, useWatch } from 'react-hook-form';
import { createStore, type StoreApi, useStore } from 'zustand';

/** How many controls show each field. At 0, a field that was on screen has been hidden by another choice. */
type ShownFields = Record<string, number>;

const stores = new WeakMap<object, StoreApi<ShownFields>>();

export function shownFieldsOf(control: object) {
  if (!stores.has(control))
    stores.set(
      control,
      createStore<ShownFields>(() => ({})),
    );
  return stores.get(control)!;
}

export const useShownFields = (control: object) => useStore(shownFieldsOf(control));

/** Counts the field as shown for as long as its control is mounted. */
export function useShowField(control: object, name: string, keptWhenHidden = false) {
  useEffect(() => {
    const { setState } = shownFieldsOf(control);
    setState((shown) => ({ [name]: (shown[name] ?? 0) + 1 }));
    return () =>
      setState(
        ({ [name]: count = 1, ...others }) => (keptWhenHidden ? others : { ...others, [name]: count - 1 }),
        true,
      );
  }, [control, name, keptWhenHidden]);
}

/** The form keeps what a hidden field held, in case it is shown again, but checks and saves it as if never filled. */
export function withoutHidden<Values extends FieldValues>(values: Values, shown: ShownFields, unfilled: object = {}) {
  const hidden = Object.keys(shown).filter((name) => !shown[name] && get(values, name) !== undefined);
  if (!hidden.length) return values;
  const cleared = structuredClone(values);
  for (const name of hidden) set(cleared, name, get(unfilled, name));
  return cleared;
}

/** The values that saving would send, for a preview. */
export const useShownValues = <Values extends FieldValues>(control: Control<Values>) =>
  withoutHidden(useWatch({ control }), useShownFields(control));
