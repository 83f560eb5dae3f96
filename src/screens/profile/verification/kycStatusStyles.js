import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import IdCard from 'lucide-react-native/icons/id-card';

/** The `icon` and `tone` that stand for each `kycStatus`. */
export const KYC_STATUS_STYLES = {
  none: { icon: IdCard, tone: 'accent' },
  pending: { icon: Clock, tone: 'accent' },
  verified: { icon: BadgeCheck, tone: 'buy' },
  rejected: { icon: CircleX, tone: 'sell' },
};
