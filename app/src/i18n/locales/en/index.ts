import backup from './backup.json';
import caffeine from './caffeine.json';
import common from './common.json';
import csv from './csv.json';
import day from './day.json';
import decorator from './decorator.json';
import drinks from './drinks.json';
import history from './history.json';
import home from './home.json';
import photo from './photo.json';
import presets from './presets.json';
import privacy from './privacy.json';
import record from './record.json';
import settings from './settings.json';
import share from './share.json';
import stats from './stats.json';
import unreadable from './unreadable.json';
import units from './units.json';
import validation from './validation.json';

export const en = {
  backup,
  caffeine,
  common,
  csv,
  day,
  decorator,
  drinks,
  history,
  home,
  photo,
  presets,
  privacy,
  record,
  settings,
  share,
  stats,
  unreadable,
  units,
  validation,
};
