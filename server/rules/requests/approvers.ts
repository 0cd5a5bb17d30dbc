import { CHAIN_SCOPES, type ChainAudience, type ChainTiers, scopeOf } from '@/shared/api/approval-chains';
import { codesOf } from '@/shared/collections';

interface Staff {
  canAct: (id: string) => boolean;
  supervisorOf: (id: string) => string | null;
}

/** Takes the chains of one type that are for the requester. */
export const closestChain = <Chain extends ChainAudience>(chains: Chain[]): Chain | undefined =>
  codesOf(CHAIN_SCOPES).flatMap((scope) => chains.filter((chain) => scopeOf(chain) === scope))[0];

/**
 * Who decides a request, in order. A tier is skipped where it comes to nobody, the requester, someone who can no longer
 * act, or the same person as the tier before. An empty list leaves it to HR.
 */
export function approversFor(requesterId: string, chain: ChainTiers, { canAct, supervisorOf }: Staff): string[] {
  const supervisor = supervisorOf(requesterId);
  const superiors = { supervisor, next_up: supervisor && supervisorOf(supervisor) };
  const tiers = [
    chain.tier1ApproverId ?? (chain.tier1Superior && superiors[chain.tier1Superior]),
    chain.tier2ApproverId ?? (chain.tier2Superior && superiors[chain.tier2Superior]),
  ];
  return [...new Set(tiers)].filter((id): id is string => !!id && id !== requesterId && canAct(id));
}
