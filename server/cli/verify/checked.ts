export interface Fault {
  employeeId?: string;
  message: string;
}

export interface Checked {
  count: number;
  faults: Fault[];
}

/** Gives a fault for each statement that is not true, with the statement's key as its message. */
export const faultsOf = (
  employeeId: string | undefined,
  subject: string,
  statements: Record<string, boolean>,
): Fault[] =>
  Object.entries(statements).flatMap(([message, holds]) =>
    holds ? [] : { employeeId, message: `${subject} ${message}.` },
  );
