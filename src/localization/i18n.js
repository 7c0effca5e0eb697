import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import backup from './en/backup.json';
import cards from './en/cards.json';
import common from './en/common.json';
import connect from './en/connect.json';
import game from './en/game.json';
import groupPlay from './en/groupPlay.json';
import home from './en/home.json';
import ideas from './en/ideas.json';
import notes from './en/notes.json';
import onboarding from './en/onboarding.json';
import practice from './en/practice.json';
import progress from './en/progress.json';
import reminders from './en/reminders.json';
import settings from './en/settings.json';
import shop from './en/shop.json';
import sort from './en/sort.json';
import support from './en/support.json';

const translation = {
  backup,
  cards,
  common,
  connect,
  game,
  groupPlay,
  home,
  ideas,
  notes,
  onboarding,
  practice,
  progress,
  reminders,
  settings,
  shop,
  sort,
  support,
};

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as plain text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});

/** For code outside React. Components use the useTranslation hook. */
export const t = i18next.t.bind(i18next);
