interface Candidate {
  id: string;
  is_anonymous: boolean;
}

interface OwnerCandidates {
  /** The user named by a purchase that the server has not seen before. */
  purchaser?: Candidate;
  /** The owner of the subscription, or of the one that it replaces. */
  previousOwner?: Candidate;
  /** The user who submitted the purchase. */
  claimant?: Candidate;
}

/**
 * An account keeps its subscription until someone else pays for it. An anonymous user cannot sign in again after a
 * reinstall, so their subscription moves to whoever restores it.
 */
export function selectOwner({ purchaser, previousOwner, claimant }: OwnerCandidates): Candidate | undefined {
  const owner = purchaser ?? previousOwner;
  return owner && !owner.is_anonymous ? owner : (claimant ?? owner);
}
