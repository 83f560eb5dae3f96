import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import { ROUTES } from '../../navigation/routeNames';

export const TRANSFER_TYPES = {
  deposit: { icon: ArrowDownToLine, routeName: ROUTES.deposit, enabledFlag: 'depositEnabled' },
  withdrawal: { icon: ArrowUpFromLine, routeName: ROUTES.withdraw, enabledFlag: 'withdrawEnabled' },
};
