import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/controls/Chip';
import { IconTile } from '@/components/controls/Icon';
import { Banner } from '@/components/feedback/Banner';
import { Card, CardHeader } from '@/components/layout/Card';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { ListRow } from '@/components/layout/ListRow';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import { joinDetails } from '@/domain/formatter';
import { sortByName } from '@/domain/search';
import type { ProgramRead } from '@/generated/api';
import { useCollection } from '@/state/workingSet';
import { SECTION_APPEARANCES } from '@/theme/icons';

import { formatLimits } from '../params';

const SECTIONS = { wash: 'Wash', sterilize: 'Sterilize' } as const;

export function ProgramsScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const programs = sortByName([...useCollection('programs').values()], i18n.language);
  return (
    <Screen
      title={t('loads.programs.title')}
      subtitle={t('terms.section.Admin')}
      actions={
        <HeaderAction
          variant="primary"
          icon="plus"
          label={t('loads.programs.add')}
          onPress={() => navigation.navigate('ProgramForm')}
        />
      }
    >
      <PageLayout>
        {(['wash', 'sterilize'] as const).map((kind) => (
          <Card key={kind} isFlush>
            <CardHeader title={t(`terms.section.${SECTIONS[kind]}`)} />
            {programs
              .filter((program) => program.kind === kind)
              .map((program) => (
                <ProgramRow key={program.id} program={program} />
              ))}
          </Card>
        ))}
        <Banner tone="blue" message={t('loads.programs.defaultsNotice')} />
      </PageLayout>
    </Screen>
  );
}

function ProgramRow({ program }: { program: ProgramRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      hasChevron
      title={program.name}
      subtitle={joinDetails(
        formatLimits(program),
        program.requiresBiological && t('loads.indicator.biologicalResult'),
      )}
      leading={<IconTile {...SECTION_APPEARANCES[SECTIONS[program.kind]]} size={40} />}
      trailing={
        !program.active && (
          <Chip tone="neutral" icon="cancel" label={t('loads.programs.inactive')} />
        )
      }
      onPress={() => navigation.navigate('ProgramForm', { programId: program.id })}
    />
  );
}
