import { HIGH_LEVERAGE_THRESHOLD } from '@daric/trading-rules/margin';
import { useAccount } from '../../hooks/useAccount';

/** A visitor is asked after signing in, when they submit their first order above the threshold. */
export function useNeedsRiskAcknowledgement(leverage) {
  const { account } = useAccount();
  return leverage > HIGH_LEVERAGE_THRESHOLD && account?.leverageRiskAcceptedAt === null;
}
