import {account} from './account';
import {common} from './common';
import {entry} from './entry';
import {errors} from './errors';
import {forms} from './forms';
import {history} from './history';
import {home} from './home';
import {household} from './household';
import {icons} from './icons';
import {medical} from './medical';
import {pile} from './pile';
import {points} from './points';
import {reports} from './reports';
import {search} from './search';
import {settings} from './settings';
import {transfer} from './transfer';
import {unsent} from './unsent';

export const ja = {
  account,
  common,
  entry,
  errors,
  forms,
  history,
  home,
  household,
  icons,
  medical,
  pile,
  points,
  reports,
  search,
  settings,
  transfer,
  unsent,
};
