import { type Href, router } from 'expo-router';
import { Keyboard } from 'react-native';

import type { CategoryId } from '@/lib/catalog/categories';
import { encodeUrlText } from '@/lib/format/urlText';

/** Goes back, or to the first screen if a link opened this one with no history. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

type ResourcePathname = '/resource/[id]' | '/note/[id]' | '/show-card';

/** Opens Resource detail, or another screen about the same resource. */
export function openResource(
  resourceId: string,
  pathname: ResourcePathname = '/resource/[id]',
): void {
  // Android would keep the search keyboard open over the next screen.
  Keyboard.dismiss();
  // expo-router decodes a parameter once more than it encodes it.
  router.navigate({ pathname, params: { id: encodeUrlText(resourceId) } });
}

/** Closes the screens above the tabs, and selects the tab at `href`. */
function openTab(href: Href): void {
  if (router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.navigate(href);
  }
}

/** Opens Nearby with `categoryId` as its only filter, or with no filter. */
export function openNearby(categoryId?: CategoryId): void {
  openTab({
    pathname: '/nearby',
    params: {
      categories: categoryId ?? '',
      services: '',
      speaks: '',
      flags: '',
    },
  });
}

export function openGuides(): void {
  openTab('/guides');
}

export function openGuide(guideId: string): void {
  Keyboard.dismiss();
  router.navigate({ pathname: '/guide/[id]', params: { id: guideId } });
}

export function openRightsCard(): void {
  router.navigate('/rights-card');
}
