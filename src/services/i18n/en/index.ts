import { common } from './common';
import { history } from './history';
import { keypad } from './keypad';
import { measure } from './measure';
import { settings } from './settings';
import { terms } from './terms';

export const en = {
  common,
  history,
  keypad,
  measure,
  settings,
  terms,
} as const;
