import { enUS as dateLocale } from 'date-fns/locale/en-US';

import languageNames from './languageNames.json';
import about from './messages/about.json';
import common from './messages/common.json';
import emergency from './messages/emergency.json';
import guides from './messages/guides.json';
import home from './messages/home.json';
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

export const texts = {
  dateLocale,
  languageNames,
  serviceTypes,
  messages: {
    ...about,
    ...common,
    ...emergency,
    ...guides,
    ...home,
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
