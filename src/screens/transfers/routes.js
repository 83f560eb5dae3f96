import { ROUTES } from '../../navigation/routeNames';
import { DepositScreen } from './deposit/DepositScreen';
import { TransferDetailScreen } from './detail/TransferDetailScreen';
import { TransferHistoryScreen } from './TransferHistoryScreen';
import { WithdrawScreen } from './withdraw/WithdrawScreen';

/** @type {import('../../navigation/areaRoutes').AreaRoutes} */
export const transfersRoutes = {
  private: {
    [ROUTES.deposit]: DepositScreen,
    [ROUTES.withdraw]: WithdrawScreen,
    [ROUTES.transferHistory]: TransferHistoryScreen,
    [ROUTES.transferDetail]: TransferDetailScreen,
  },
};
