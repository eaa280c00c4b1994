import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Icon } from '@/components/controls/Icon';
import { Logo } from '@/components/controls/Logo';
import { Text } from '@/components/controls/Text';
import { Row, Stack } from '@/components/layout/Stack';
import { SECTION_APPEARANCES } from '@/theme/icons';
import { radius, spacing } from '@/theme/tokens';
import { useIsWide, useTheme } from '@/theme/useTheme';

const FLOW_STEPS = ['Collect', 'Count', 'Wash', 'Pack', 'Sterilize', 'Dispatch'] as const;

function BrandPanel(): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  return (
    <Stack gap="xxl" style={[styles.brandPanel, { backgroundColor: colors.rail }]}>
      <Row>
        <Logo size={44} />
        <Text variant="title" color="onStrip">
          {t('common.appName')}
        </Text>
      </Row>
      <Stack gap="md">
        <Text variant="figure" color="onStrip">
          {t('signIn.tagline')}
        </Text>
        <Text color="railText">{t('signIn.description')}</Text>
      </Stack>
      <Row gap="xs" align="flex-start">
        {FLOW_STEPS.map((step) => (
          <Stack key={step} gap="sm" isFlexible>
            <Stack
              style={[
                styles.stepBar,
                { backgroundColor: tones[SECTION_APPEARANCES[step].tone].solid },
              ]}
            />
            <Icon name={SECTION_APPEARANCES[step].icon} color="railText" />
            <Text variant="caption" color="railText">
              {t(`terms.section.${step}`)}
            </Text>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

/** The frame of the screens that come before a session. */
export function SignInFrame({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isWide = useIsWide();
  return (
    <Row gap="none" align="stretch" isFlexible style={{ backgroundColor: colors.card }}>
      {isWide && <BrandPanel />}
      <SafeAreaView style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Stack style={styles.form}>
            {!isWide && (
              <Row style={styles.compactBrand}>
                <Logo size={44} />
                <Text variant="title">{t('common.appName')}</Text>
              </Row>
            )}
            <Text variant={isWide ? 'figure' : 'heading'} role="heading">
              {title}
            </Text>
            {children}
          </Stack>
        </ScrollView>
      </SafeAreaView>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  brandPanel: { width: '44%', justifyContent: 'center', padding: 56 },
  stepBar: { height: 4, borderRadius: radius.pill, marginBottom: spacing.xs },
  content: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: spacing.xl },
  form: { width: '100%', maxWidth: 400 },
  compactBrand: { marginBottom: spacing.sm },
});
