import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SECTION_APPEARANCES } from '@/theme/icons';
import { spacing } from '@/theme/tokens';
import { useIsWide, useTheme } from '@/theme/useTheme';

import { AccountButton } from './AccountButton';
import { Row } from './Stack';
import { IconButton } from '../controls/Button';
import { Text } from '../controls/Text';
import { OfflineStrip } from '../feedback/OfflineStrip';
import { SyncPill } from '../feedback/SyncPill';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** `HeaderAction`s. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of every signed-in screen: its header and the offline strip. */
export function Screen({ title, subtitle, actions, children }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const navigation = useNavigation();
  const route = useRoute();
  const depth = useNavigationState(
    (state) => state?.routes.findIndex(({ key }) => key === route.key) ?? 0,
  );
  const isOnRail = isWide && depth === 1 && route.name in SECTION_APPEARANCES;
  const hasBack = depth > 0 && !isOnRail;
  const sideInsets = { paddingLeft: isWide ? 0 : insets.left, paddingRight: insets.right };
  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      <View
        style={[
          styles.header,
          sideInsets,
          { paddingTop: insets.top, backgroundColor: colors.card, borderColor: colors.divider },
        ]}
      >
        <Row
          gap="sm"
          style={[styles.headerRow, { paddingHorizontal: isWide ? spacing.xl : spacing.lg }]}
        >
          {hasBack && (
            <IconButton
              icon="arrow-left"
              label={t('common.back')}
              onPress={navigation.goBack}
              style={styles.back}
            />
          )}
          <View style={styles.screen}>
            <Text
              variant="title"
              role="heading"
              numberOfLines={1}
              style={!isWide && styles.narrowTitle}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions}
          {(isWide || depth === 0) && (
            <>
              <SyncPill />
              <AccountButton />
            </>
          )}
        </Row>
      </View>
      <OfflineStrip />
      <View style={[styles.screen, sideInsets]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { borderBottomWidth: 1 },
  headerRow: { minHeight: 67, paddingVertical: spacing.xs },
  back: { marginLeft: -spacing.md, marginRight: -spacing.xs },
  narrowTitle: { fontSize: 20 },
});
