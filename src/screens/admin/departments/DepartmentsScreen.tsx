import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/controls/Chip';
import { IconTile } from '@/components/controls/Icon';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { Screen } from '@/components/layout/Screen';
import { useCollection } from '@/state/workingSet';

import { DepartmentEditor } from './DepartmentEditor';
import { ADMIN_ICONS } from '../icons';
import { RecordBrowser } from '../records/RecordBrowser';
import { NEW_RECORD, useRecordSelection } from '../records/useRecordSelection';

export function DepartmentsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const departments = useCollection('departments');
  const selection = useRecordSelection();
  const addAction = {
    label: t('admin.departments.add'),
    onPress: () => selection.selectTarget(NEW_RECORD),
  };
  return (
    <Screen
      title={t('admin.page.Departments')}
      subtitle={t('admin.departments.count', { count: departments.size })}
      actions={
        <>
          <HeaderAction
            icon={ADMIN_ICONS.Import}
            label={t('admin.page.Import')}
            onPress={() => navigation.navigate('Import', { kind: 'departments' })}
          />
          <HeaderAction icon="plus" variant="primary" {...addAction} />
        </>
      }
    >
      <RecordBrowser
        records={[...departments.values()]}
        selection={selection}
        describeRecord={({ name, code, isExternalClient }) => ({
          title: name,
          subtitle: code,
          leading: (
            <IconTile
              icon={isExternalClient ? 'domain' : ADMIN_ICONS.Departments}
              tone={isExternalClient ? 'blue' : 'indigo'}
              size={40}
            />
          ),
          trailing: isExternalClient && <Chip tone="blue" label={t('admin.departments.client')} />,
        })}
        renderEditor={(record) => <DepartmentEditor department={record} selection={selection} />}
        empty={
          <EmptyState
            icon={ADMIN_ICONS.Departments}
            title={t('admin.departments.empty')}
            message={t('admin.departments.emptyHint')}
            action={{ ...addAction, label: t('admin.departments.addFirst') }}
          />
        }
      />
    </Screen>
  );
}
