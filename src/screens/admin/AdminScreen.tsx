import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, IconTile } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { Card, CardHeader, useCardStyle } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import { Row, Stack } from '@/components/layout/Stack';
import { useActiveRecords, useCollection } from '@/state/workingSet';
import { spacing } from '@/theme/tokens';

import { RecentActivity } from './audit/RecentActivity';
import { ADMIN_ICONS, type AdminPage } from './icons';

const LISTED_PAGES = ['Programs', 'Rates', 'Import', 'CenterSettings', 'AuditLog'] as const;

export function AdminScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const staff = [...useCollection('staff').values()];
  return (
    <Screen title={t('terms.section.Admin')} subtitle={t('admin.subtitle')}>
      <PageLayout>
        <Row align="stretch" isWrapping>
          <Row align="stretch" style={styles.column}>
            <CountTile page="Users" count={staff.filter(({ active }) => active).length} />
            <CountTile page="Departments" count={useActiveRecords('departments').length} />
          </Row>
          <Row align="stretch" style={styles.column}>
            <CountTile page="Templates" count={useActiveRecords('templates').length} />
            <CountTile page="Materials" count={useActiveRecords('materials').length} />
          </Row>
        </Row>
        <Row align="stretch" isWrapping>
          <Card isFlush style={styles.column}>
            <CardHeader title={t('admin.settingsAndTools')} />
            {LISTED_PAGES.map((page) => (
              <ListRow
                key={page}
                title={t(`admin.page.${page}`)}
                subtitle={t(`admin.pageHint.${page}`)}
                leading={<IconTile icon={ADMIN_ICONS[page]} tone="indigo" size={40} />}
                hasChevron
                onPress={() => navigation.navigate(page)}
              />
            ))}
          </Card>
          <Card isFlush style={styles.column}>
            <RecentActivity entryCount={LISTED_PAGES.length} />
          </Card>
        </Row>
      </PageLayout>
    </Screen>
  );
}

function CountTile({ page, count }: { page: AdminPage; count: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate(page)} style={[useCardStyle(), styles.tile]}>
      <Row gap="sm">
        <IconTile icon={ADMIN_ICONS[page]} tone="indigo" />
        <Text variant="figure" style={styles.count}>
          {count}
        </Text>
        <Icon name="chevron-right" />
      </Row>
      <Stack gap="none">
        <Text variant="bodyStrong">{t(`admin.page.${page}`)}</Text>
        <Text variant="small">{t(`admin.pageHint.${page}`)}</Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
  tile: { flex: 1, gap: spacing.md, padding: spacing.lg, paddingRight: spacing.sm },
  count: { flex: 1, marginLeft: spacing.xs },
});
