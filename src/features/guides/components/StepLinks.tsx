import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenLink } from '@/components/links/LinkProvider';
import { type Link, LINK_ICONS } from '@/components/links/links';
import { Button } from '@/components/ui/Button';
import { FixedBarScope } from '@/components/ui/FixedBarScope';
import { useLanguage } from '@/components/ui/LanguageScope';
import { isolateLeftToRight } from '@/lib/i18n/bidi';
import { SPACING } from '@/lib/theme/metrics';

function LinkButton({ link }: { link: Link }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const openLink = useOpenLink();
  const labels =
    link.kind === 'phone'
      ? {
          label: isolateLeftToRight(link.displayText, language),
          accessibilityLabel: t('links.callNumber', {
            number: link.displayText,
          }),
        }
      : { label: t(`links.actions.${link.kind}`) };

  return (
    <Button
      {...labels}
      variant={link.isUrgent ? 'dangerOutline' : 'outline'}
      size="pill"
      icon={LINK_ICONS[link.kind]}
      acceptsEveryTap={link.isUrgent}
      onPress={() => openLink(link)}
    />
  );
}

/** The buttons under a step. Renders nothing if `links` is empty. */
export function StepLinks({ links }: { links: Link[] }): ReactElement | null {
  if (links.length === 0) {
    return null;
  }

  return (
    <View style={styles.links}>
      {/* With larger text, a phone number would not fit on one line. */}
      <FixedBarScope>
        {links.map((link) => (
          <LinkButton key={link.displayText} link={link} />
        ))}
      </FixedBarScope>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});
