import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/controls/Icon';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { Screen } from '@/components/layout/Screen';
import { useCollection } from '@/state/workingSet';

import { MaterialEditor } from './MaterialEditor';
import { MaterialPresets } from './MaterialPresets';
import { ADMIN_ICONS } from '../icons';
import { RecordBrowser } from '../records/RecordBrowser';
import { NEW_RECORD, useRecordSelection } from '../records/useRecordSelection';

export function MaterialsScreen(): ReactElement {
  const { t } = useTranslation();
  const materials = useCollection('materials');
  const selection = useRecordSelection();
  return (
    <Screen
      title={t('admin.page.Materials')}
      subtitle={t('admin.materials.count', { count: materials.size })}
      actions={
        <HeaderAction
          icon="plus"
          variant="primary"
          label={t('admin.materials.add')}
          onPress={() => selection.selectTarget(NEW_RECORD)}
        />
      }
    >
      <RecordBrowser
        records={[...materials.values()]}
        selection={selection}
        describeRecord={({ name, shelfLifeDays }) => ({
          title: name,
          subtitle: t('admin.materials.shelfLife', { count: shelfLifeDays }),
          leading: <IconTile icon={ADMIN_ICONS.Materials} tone="indigo" size={40} />,
        })}
        renderEditor={(record) => <MaterialEditor material={record} selection={selection} />}
        side={!selection.target && <MaterialPresets />}
        empty={
          <EmptyState
            icon={ADMIN_ICONS.Materials}
            title={t('admin.materials.empty')}
            message={t('admin.materials.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
