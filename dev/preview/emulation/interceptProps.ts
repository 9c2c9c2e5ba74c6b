/**
 * Passes the props of every instance of `component` through `transformProps`.
 * `component` must come from `forwardRef`, as react-native-web's primitives do.
 */
export function interceptProps<Props>(
  component: object,
  transformProps: (props: Props) => object,
): void {
  if (!('render' in component) || typeof component.render !== 'function') {
    throw new Error('interceptProps requires a forwardRef component');
  }

  const renderComponent = component.render;
  component.render = (props: Props, ref: unknown): unknown =>
    renderComponent(transformProps(props), ref);
}
