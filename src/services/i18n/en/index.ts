import { terms } from '../../../../common/terms';
import { account } from './account';
import { coils } from './coils';
import { common } from './common';
import { diagnosis } from './diagnosis';
import { equipment } from './equipment';
import { geo } from './geo';
import { history } from './history';
import { keypad } from './keypad';
import { measure } from './measure';
import { photos } from './photos';
import { probes } from './probes';
import { pt } from './pt';
import { reportContent } from './reportContent';
import { reports } from './reports';
import { result } from './result';
import { schedule } from './schedule';
import { settings } from './settings';
import { sharing } from './sharing';
import { sites } from './sites';
import { sync } from './sync';
import { vacuum } from './vacuum';
import { work } from './work';

export const en = {
  account,
  coils,
  common,
  diagnosis,
  equipment,
  geo,
  history,
  keypad,
  measure,
  photos,
  probes,
  pt,
  reportContent,
  reports,
  result,
  schedule,
  settings,
  sharing,
  sites,
  sync,
  terms,
  vacuum,
  work,
} as const;
