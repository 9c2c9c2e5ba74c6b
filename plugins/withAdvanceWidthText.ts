import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidStyles,
} from 'expo/config-plugins';

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const STYLE_NAME = 'AppTextView';

/**
 * Makes Android break lines by advance width, which is what React Native
 * measures. From Android 15 on, TextView uses glyph bounds, so a label that
 * ends in an overhanging Arabic letter wraps its last word onto a clipped line.
 */
const withAdvanceWidthText: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    const styles = assignStylesValue(modConfig.modResults, {
      add: true,
      parent: { name: STYLE_NAME, parent: 'Widget.AppCompat.TextView' },
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    modConfig.modResults = assignStylesValue(styles, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'android:textViewStyle',
      value: `@style/${STYLE_NAME}`,
    });
    return modConfig;
  });

export default withAdvanceWidthText;
