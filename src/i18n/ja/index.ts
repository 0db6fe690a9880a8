import { blocked } from './blocked';
import { common } from './common';
import { courses } from './courses';
import { downloads } from './downloads';
import { exercise } from './exercise';
import { folder } from './folder';
import { history } from './history';
import { home } from './home';
import { player } from './player';
import { search } from './search';
import { settings } from './settings';
import { voice } from './voice';

export const messages = {
  blocked,
  common,
  courses,
  downloads,
  exercise,
  folder,
  history,
  home,
  player,
  search,
  settings,
  voice,
};
