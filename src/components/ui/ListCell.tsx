import { useFlashListContext } from '@shopify/flash-list';
import type { ComponentPropsWithRef, ReactElement } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

type ListCellProps = ComponentPropsWithRef<typeof View> & { index: number };

/**
 * A FlashList cell that drops a stale layout event. FlashList shortens its
 * layout table during render, and throws if a row past the new end reports its
 * size before that render commits. No error boundary catches that exception.
 */
export function ListCell({ onLayout, ...props }: ListCellProps): ReactElement {
  const listContext = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent): void {
    if (listContext?.getRef()?.getLayout(props.index) !== undefined) {
      onLayout?.(event);
    }
  }

  return <View {...props} onLayout={handleLayout} />;
}
