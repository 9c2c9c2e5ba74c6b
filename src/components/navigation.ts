import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import type { CategoryId } from '@/lib/catalog/categories';

/** Goes back, or to the first screen if a link opened this one with no history. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function openResource(resourceId: string): void {
  // Android would keep the search keyboard open over the next screen.
  Keyboard.dismiss();
  router.navigate({ pathname: '/resource/[id]', params: { id: resourceId } });
}

/** Opens Nearby with `categoryId` as its only filter, or with no filter. */
export function openNearby(categoryId?: CategoryId): void {
  const href = {
    pathname: '/nearby',
    params: { categories: categoryId ?? '', services: '', speaks: '' },
  };
  if (router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.navigate(href);
  }
}
