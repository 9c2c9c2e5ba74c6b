import type { LocaleTexts } from '../types';
import languageNames from './languageNames.json';
import about from './messages/about.json';
import common from './messages/common.json';
import dates from './messages/dates.json';
import emergency from './messages/emergency.json';
import guides from './messages/guides.json';
import home from './messages/home.json';
import languages from './messages/languages.json';
import links from './messages/links.json';
import location from './messages/location.json';
import nearby from './messages/nearby.json';
import privacy from './messages/privacy.json';
import resource from './messages/resource.json';
import saved from './messages/saved.json';
import schedule from './messages/schedule.json';
import search from './messages/search.json';
import settings from './messages/settings.json';
import serviceTypes from './serviceTypes.json';

export const texts: LocaleTexts = {
  languageNames,
  serviceTypes,
  messages: {
    ...about,
    ...common,
    ...dates,
    ...emergency,
    ...guides,
    ...home,
    ...languages,
    ...links,
    ...location,
    ...nearby,
    ...privacy,
    ...resource,
    ...saved,
    ...schedule,
    ...search,
    ...settings,
  },
};
