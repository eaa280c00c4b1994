import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/controls/Chip';
import { IconTile } from '@/components/controls/Icon';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { Screen } from '@/components/layout/Screen';
import { joinDetails } from '@/domain/formatter';
import { useCollection } from '@/state/workingSet';
import { useIsWide } from '@/theme/useTheme';

import { ADMIN_ICONS } from '../icons';
import { TemplateMenu } from './TemplateMenu';
import { RecordList } from '../records/RecordList';

export function TemplatesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const templates = useCollection('templates');
  const revisions = useCollection('templateRevisions');
  const materials = useCollection('materials');
  const addTemplate = () => navigation.navigate('TemplateForm');
  return (
    <Screen
      title={t('admin.page.Templates')}
      subtitle={t('admin.templates.count', { count: templates.size })}
      actions={
        <>
          <HeaderAction
            icon={ADMIN_ICONS.Import}
            label={t('admin.page.Import')}
            onPress={() => navigation.navigate('Import', { kind: 'templates' })}
          />
          <HeaderAction
            icon="plus"
            variant="primary"
            label={t('admin.templates.add')}
            onPress={addTemplate}
          />
        </>
      }
    >
      <RecordList
        records={[...templates.values()]}
        onSelect={({ id }) => navigation.navigate('TemplateForm', { templateId: id })}
        describeRecord={(template) => ({
          title: template.name,
          subtitle: joinDetails(
            template.code,
            t('common.instrumentCount', {
              count: revisions.get(template.revisionId)?.instrumentCount ?? 0,
            }),
            isWide && materials.get(template.packingMaterialId)?.name,
          ),
          leading: <IconTile icon={ADMIN_ICONS.Templates} tone="indigo" size={40} />,
          trailing: template.isImplant && <Chip tone="amber" label={t('terms.implant')} />,
          action: (
            <TemplateMenu
              name={template.name}
              onOpenForm={({ isCopy }) =>
                navigation.navigate('TemplateForm', { templateId: template.id, isCopy })
              }
            />
          ),
        })}
        empty={
          <EmptyState
            icon={ADMIN_ICONS.Templates}
            title={t('admin.templates.empty')}
            message={t('admin.templates.emptyHint')}
            action={{ label: t('admin.templates.addFirst'), onPress: addTemplate }}
          />
        }
      />
    </Screen>
  );
}
