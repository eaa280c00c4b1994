import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlarmBadge } from '@/components/alarms/AlarmBadge';
import { Icon } from '@/components/controls/Icon';
import { Logo } from '@/components/controls/Logo';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { Row } from '@/components/layout/Stack';
import { SECTION_PERMISSIONS } from '@/config/sections';
import { hasPermission, useSession } from '@/security/useSession';
import { SECTION_APPEARANCES, type SectionName } from '@/theme/icons';
import { fonts, radius, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

/** The rail widens with the system's text size, up to this factor. */
const MAX_RAIL_SCALE = 1.25;
const GROUPS: SectionName[][] = [
  ['Home'],
  ['Collect', 'Count', 'Wash', 'Pack', 'Sterilize', 'Dispatch', 'ReportUse'],
  ['Trace', 'Quality', 'Equipment', 'Environment', 'Costs', 'Admin'],
];

interface RailProps {
  activeSection: SectionName;
  onSelect(section: SectionName): void;
}

export function Rail({ activeSection, onSelect }: RailProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { user } = useSession();
  const insets = useSafeAreaInsets();
  const railScale = Math.min(MAX_RAIL_SCALE, Math.max(1, useWindowDimensions().fontScale));
  const groups = GROUPS.map((group) =>
    group.filter((section) => hasPermission(user, SECTION_PERMISSIONS[section])),
  ).filter((group) => group.length > 0);
  return (
    <View
      role="navigation"
      style={{
        width: sizes.rail * railScale + insets.left,
        paddingLeft: insets.left,
        paddingTop: insets.top,
        backgroundColor: colors.rail,
      }}
    >
      <Row style={styles.brand}>
        <Logo size={32} />
        <Text variant="title" color="onStrip" style={styles.brandName}>
          {t('common.appName')}
        </Text>
      </Row>
      <ScrollView contentContainerStyle={[styles.list, { paddingBottom: insets.bottom }]}>
        {groups.map((group, index) => (
          <View key={group[0]}>
            {index > 0 && (
              <View style={[styles.divider, { backgroundColor: colors.railDivider }]} />
            )}
            {group.map((section) => (
              <RailItem
                key={section}
                section={section}
                isActive={section === activeSection}
                onPress={() => onSelect(section)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

interface RailItemProps {
  section: SectionName;
  isActive: boolean;
  onPress(): void;
}

function RailItem({ section, isActive, onPress }: RailItemProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = isActive ? 'railActiveText' : 'railText';
  return (
    <Touchable
      role="link"
      onPress={onPress}
      style={[styles.item, isActive && { backgroundColor: colors.railActiveFill }]}
    >
      <Icon name={SECTION_APPEARANCES[section].icon} color={color} />
      <Text
        color={color}
        numberOfLines={2}
        style={[styles.label, { fontFamily: isActive ? fonts.semibold : fonts.medium }]}
      >
        {t(`terms.section.${section}`)}
      </Text>
      {section === 'Environment' && <AlarmBadge />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  brand: { height: 64, paddingHorizontal: 20, paddingTop: spacing.sm },
  brandName: { fontSize: 20 },
  list: { paddingHorizontal: spacing.md },
  divider: { height: 1, marginHorizontal: spacing.md, marginVertical: 6 },
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  label: { flex: 1, fontSize: 15 },
});
