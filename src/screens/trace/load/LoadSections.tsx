import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { Card, CardHeader } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import { LOAD_STATUS_APPEARANCES } from '@/components/loads/LoadChips';
import { MediaGallery } from '@/components/media/MediaGallery';
import { joinDetails } from '@/domain/formatter';
import { formatLoadParams, getLoadStatus } from '@/domain/loadText';
import type { LoadDetail } from '@/generated/api';
import { useFormatter } from '@/state/formatter';

import { IndicatorRows } from '../IndicatorRows';
import { IssueRows } from '../IssueRows';
import {
  buildFacts,
  listLoadFacts,
  listLoadRemarks,
  listLoadValues,
  type LoadValue,
} from '../loadFacts';
import { FactRows } from '../rows';

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      <Text variant="overline" role="heading">
        {title}
      </Text>
      {children}
    </Stack>
  );
}

function ValueRow({ label, value, limit, tone }: LoadValue): ReactElement {
  const { t } = useTranslation();
  const isWithinLimit = tone === 'green';
  return (
    <Row gap="sm">
      <Stack gap="none" isFlexible>
        <Text variant="smallStrong">{label}</Text>
        {limit ? <Text variant="small">{`${t('trace.load.limit')} ${limit}`}</Text> : null}
      </Stack>
      <Text
        variant="bodyStrong"
        align="right"
        tone={isWithinLimit ? undefined : (tone ?? undefined)}
        style={{ flexShrink: 1 }}
      >
        {value}
      </Text>
      {tone && (
        <View role="img" aria-label={t(`trace.load.${isWithinLimit ? 'within' : 'outside'}Limit`)}>
          <Icon name={isWithinLimit ? 'check-circle' : 'alert'} tone={tone} size={20} />
        </View>
      )}
    </Row>
  );
}

export function LoadResults({ load }: { load: LoadDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const status = getLoadStatus(load);
  const { tone } = LOAD_STATUS_APPEARANCES[status];
  const issueId = load.recallIssueId;
  const openRecall = issueId && {
    label: t('trace.load.recallProgress'),
    onPress: () => navigation.navigate('RecallProgress', { issueId }),
  };
  return (
    <>
      <Banner tone={tone} title={t(`trace.load.summary.${status}`)} message={load.program} />
      {openRecall && <Button {...openRecall} />}
      <Section title={t('trace.load.values')}>
        {listLoadValues(load, formatter).map((value) => (
          <ValueRow key={value.label} {...value} />
        ))}
      </Section>
      {load.kind === 'sterilize' && (
        <Section title={t('trace.load.indicators')}>
          <IndicatorRows load={load} />
          {load.tests.map((test) => (
            <Text key={test.id} variant="small">
              {joinDetails(
                t(`trace.load.indicator.${test.kind === 'vacuum' ? 'bdPass' : 'biPass'}`),
                t(test.isPass ? 'terms.pass' : 'terms.fail'),
                test.lot && t('trace.load.lot', { lot: test.lot }),
                test.userName,
                formatter.formatDateTime(test.recordedAt),
              )}
            </Text>
          ))}
        </Section>
      )}
    </>
  );
}

export function LoadRecord({ load }: { load: LoadDetail }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const settings = buildFacts([[t('trace.load.setTo'), formatLoadParams(load.params, formatter)]]);
  return (
    <>
      <Section title={t('trace.load.record')}>
        <FactRows facts={[...listLoadFacts(load, formatter), ...settings]} />
      </Section>
      {listLoadRemarks(load).map(({ label, value }) => (
        <Section key={label} title={label}>
          <Text variant="small" color="text">
            {value}
          </Text>
        </Section>
      ))}
      <MediaGallery media={load.media} ownerId={load.id} />
      {load.issues.length > 0 && (
        <Card isFlush>
          <CardHeader title={t('trace.pack.issues')} />
          <IssueRows issues={load.issues} />
        </Card>
      )}
    </>
  );
}
