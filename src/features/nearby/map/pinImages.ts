import type { ImageRequireSource } from 'react-native';

import type { CategoryId } from '@/lib/catalog/categories';
import type { ClusterSize } from '@/lib/map/pins';

// `npm run generate:images` writes these files. Metro needs a literal path for each.

export const CATEGORY_PIN_IMAGES: Record<CategoryId, ImageRequireSource> = {
  community: require('@assets/pins/community.png'),
  jobs: require('@assets/pins/jobs.png'),
  health: require('@assets/pins/health.png'),
  legal: require('@assets/pins/legal.png'),
  education: require('@assets/pins/education.png'),
  housing_food: require('@assets/pins/housing_food.png'),
  resettlement: require('@assets/pins/resettlement.png'),
  immigration: require('@assets/pins/immigration.png'),
  youth: require('@assets/pins/youth.png'),
  emergency: require('@assets/pins/emergency.png'),
};

export const APPROXIMATE_PIN_IMAGES: Record<CategoryId, ImageRequireSource> = {
  community: require('@assets/pins/approximate_community.png'),
  jobs: require('@assets/pins/approximate_jobs.png'),
  health: require('@assets/pins/approximate_health.png'),
  legal: require('@assets/pins/approximate_legal.png'),
  education: require('@assets/pins/approximate_education.png'),
  housing_food: require('@assets/pins/approximate_housing_food.png'),
  resettlement: require('@assets/pins/approximate_resettlement.png'),
  immigration: require('@assets/pins/approximate_immigration.png'),
  youth: require('@assets/pins/approximate_youth.png'),
  emergency: require('@assets/pins/approximate_emergency.png'),
};

export const ORIGIN_PIN_IMAGE: ImageRequireSource = require('@assets/pins/origin.png');

export const CLUSTER_PIN_IMAGES: Record<ClusterSize, ImageRequireSource> = {
  2: require('@assets/pins/cluster_2.png'),
  3: require('@assets/pins/cluster_3.png'),
  4: require('@assets/pins/cluster_4.png'),
  5: require('@assets/pins/cluster_5.png'),
  6: require('@assets/pins/cluster_6.png'),
  7: require('@assets/pins/cluster_7.png'),
  8: require('@assets/pins/cluster_8.png'),
  9: require('@assets/pins/cluster_9.png'),
  10: require('@assets/pins/cluster_10.png'),
  25: require('@assets/pins/cluster_25.png'),
  50: require('@assets/pins/cluster_50.png'),
  100: require('@assets/pins/cluster_100.png'),
};
