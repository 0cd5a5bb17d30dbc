import { useEffect } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { ApiForm } from '@/hooks/use-api-form';

/** Puts what a preview says that filing would answer under its fields, for as long as it says so. */
export function useRefusal<Values extends FieldValues>(
  { setError, clearErrors }: ApiForm<Values>,
  refusal: Record<string, string> | null | undefined,
) {
  useEffect(() => {
    if (!refusal) return;
    const fields = Object.keys(refusal) as Path<Values>[];
    for (const field of fields) setError(field, { message: refusal[field] });
    return () => clearErrors(fields);
  }, [refusal, setError, clearErrors]);
}
