import backup from './backup';
import booths from './booths';
import common from './common';
import legal from './legal';
import offers from './offers';
import pickups from './pickups';
import plan from './plan';
import pos from './pos';
import productImport from './productImport';
import records from './records';
import recovery from './recovery';
import salesExport from './salesExport';
import settlement from './settlement';
import setup from './setup';
import stats from './stats';

export default [
  backup,
  booths,
  common,
  legal,
  offers,
  pickups,
  plan,
  pos,
  productImport,
  records,
  recovery,
  salesExport,
  settlement,
  setup,
  stats,
];
