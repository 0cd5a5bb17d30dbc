interface Chain {
  employeeId: string | null;
  tier1ApproverId: string | null;
  tier2ApproverId: string | null;
}

/**
 * Who decides a request, in order. The employee's own chain overrides the company's, and a tier is skipped where it
 * names the requester or someone who can no longer act. An empty list leaves it to the administrators.
 */
export function approversFor(requesterId: string, chains: Chain[], canAct: (approverId: string) => boolean): string[] {
  const chain =
    chains.find(({ employeeId }) => employeeId === requesterId) ?? chains.find(({ employeeId }) => !employeeId);
  return [chain?.tier1ApproverId, chain?.tier2ApproverId].filter(
    (id): id is string => !!id && id !== requesterId && canAct(id),
  );
}
