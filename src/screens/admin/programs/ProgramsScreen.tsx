import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/controls/Icon';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { Screen } from '@/components/layout/Screen';
import { LOAD_KIND_APPEARANCES } from '@/components/loads/LoadChips';
import { joinDetails } from '@/domain/formatter';
import { formatLimits } from '@/domain/loadParams';
import { useCollection } from '@/state/workingSet';

import { ProgramEditor } from './ProgramEditor';
import { ADMIN_ICONS } from '../icons';
import { RecordBrowser } from '../records/RecordBrowser';
import { NEW_RECORD, useRecordSelection } from '../records/useRecordSelection';

export function ProgramsScreen(): ReactElement {
  const { t } = useTranslation();
  const programs = useCollection('programs');
  const selection = useRecordSelection();
  return (
    <Screen
      title={t('admin.page.Programs')}
      subtitle={t('loads.programs.count', { count: programs.size })}
      actions={
        <HeaderAction
          variant="primary"
          icon="plus"
          label={t('loads.programs.add')}
          onPress={() => selection.selectTarget(NEW_RECORD)}
        />
      }
    >
      <RecordBrowser
        records={[...programs.values()]}
        selection={selection}
        describeRecord={(program) => ({
          title: program.name,
          subtitle: joinDetails(
            formatLimits(program),
            program.requiresBiological && t('loads.indicator.biologicalResult'),
          ),
          leading: <IconTile {...LOAD_KIND_APPEARANCES[program.kind]} size={40} />,
        })}
        renderEditor={(record) => <ProgramEditor program={record} selection={selection} />}
        side={
          !selection.target && (
            <EmptyState
              icon={ADMIN_ICONS.Programs}
              title={t('loads.programs.defaultsTitle')}
              message={t('loads.programs.defaultsNotice')}
            />
          )
        }
        // A center starts with the default programs, and none is ever deleted.
        empty={null}
      />
    </Screen>
  );
}
