import { FILTER_SCENES } from './filterScenes';
import { GUIDE_SCENES } from './guideScenes';
import { HOME_SCENES } from './homeScenes';
import { LIST_SCENES } from './listScenes';
import { LOCATION_SCENES } from './locationScenes';
import { NEARBY_SCENES } from './nearbyScenes';
import { ONBOARDING_SCENES } from './onboardingScenes';
import { PRIVACY_SCENES } from './privacyScenes';
import { RESOURCE_SCENES } from './resourceScenes';
import { SAVED_SCENES } from './savedScenes';
import type { Scene } from './scene';
import { SEARCH_SCENES } from './searchScenes';
import { SETTINGS_SCENES } from './settingsScenes';

export const ALL_SCENES: Scene[] = [
  ...ONBOARDING_SCENES,
  ...HOME_SCENES,
  ...LOCATION_SCENES,
  ...NEARBY_SCENES,
  ...FILTER_SCENES,
  ...LIST_SCENES,
  ...GUIDE_SCENES,
  ...RESOURCE_SCENES,
  ...SEARCH_SCENES,
  ...SAVED_SCENES,
  ...SETTINGS_SCENES,
  ...PRIVACY_SCENES,
];
