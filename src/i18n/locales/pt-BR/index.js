import auth from './auth.json';
import chart from './chart.json';
import common from './common.json';
import convert from './convert.json';
import futures from './futures.json';
import markets from './markets.json';
import notifications from './notifications.json';
import orders from './orders.json';
import profile from './profile.json';
import support from './support.json';
import trade from './trade.json';
import transfers from './transfers.json';
import wallet from './wallet.json';

export default [
  auth,
  chart,
  common,
  convert,
  futures,
  markets,
  notifications,
  orders,
  profile,
  support,
  trade,
  transfers,
  wallet,
];
