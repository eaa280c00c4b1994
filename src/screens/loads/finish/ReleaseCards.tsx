import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CheckboxField } from '@/components/controls/CheckboxField';
import type { Option } from '@/components/controls/ChoiceField';
import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import {
  FormCheckboxField,
  FormChoiceField,
  FormNoteField,
  FormTextField,
} from '@/components/forms/FormFields';
import { listResultOptions, parseResult } from '@/components/forms/options';
import { Card, DetailRow } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { IndicatorChip } from '@/components/loads/LoadChips';
import { AttachmentField } from '@/components/media/AttachmentField';
import { formatLimit, getParamUnit, PARAMS_BY_METHOD } from '@/domain/loadParams';
import { getLimitRange, isOutOfRange } from '@/domain/loads';

import { DateTimeFields } from '../DateTimeFields';
import type { Release } from './useRelease';

interface CardProps {
  release: Release;
}

export function ReachedValuesCard({ release: { load, form, verdict } }: CardProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const isManual = load.method === 'manual_wash';
  const pressureRange = getLimitRange(load.limits, 'pressureKPa');
  return (
    <Card>
      <Text variant="overline">
        {t(isManual ? 'loads.finish.disinfection' : 'loads.finish.valuesReached')}
      </Text>
      <Row align="flex-start" isWrapping>
        {PARAMS_BY_METHOD[load.method].map((name) => {
          const limit = formatLimit(load.limits, name);
          const isMissed = verdict.missedLimits.includes(name);
          return (
            <FormTextField
              key={name}
              control={control}
              name={name}
              label={t(`loads.param.${name}`)}
              unit={getParamUnit(name)}
              hint={limit}
              {...(isMissed && { error: t('loads.finish.missedLimit', { limit }) })}
              keyboardType="decimal-pad"
              style={styles.field}
            />
          );
        })}
        {isManual && (
          <>
            <FormTextField
              control={control}
              name="disinfectant"
              label={t('loads.param.disinfectant')}
              hint={t('loads.finish.disinfectantHint')}
              style={styles.wideField}
            />
            <FormTextField
              control={control}
              name="contactMin"
              label={t('loads.param.contactMin')}
              unit={t('loads.minuteUnit')}
              keyboardType="decimal-pad"
              style={styles.field}
            />
          </>
        )}
      </Row>
      {isOutOfRange(verdict.params.pressureKPa, pressureRange) && (
        <Banner tone="amber" message={t('loads.finish.pressureFlag')} />
      )}
      {load.kind === 'wash' && (
        <FormChoiceField
          control={control}
          name="washResult"
          label={t('loads.result')}
          options={listResultOptions()}
        />
      )}
    </Card>
  );
}

export function IndicatorsCard({ release: { load, form, values } }: CardProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const noResultOption: Option = load.requiresBiological
    ? { value: 'none', label: t('loads.finish.notReadYet'), tone: 'amber' }
    : { value: 'none', label: t('terms.notDone') };
  return (
    <Card>
      <Text variant="overline">{t('loads.finish.indicators')}</Text>
      <Row gap="xl" align="flex-start" isWrapping>
        <FormChoiceField
          control={control}
          name="chemicalResult"
          label={t('loads.indicator.chemicalResult')}
          options={listResultOptions()}
          style={styles.wideField}
        />
        {load.method === 'pre_vacuum' && (
          <FormChoiceField
            control={control}
            name="vacuumResult"
            label={t('loads.indicator.vacuumResult')}
            options={listResultOptions()}
            style={styles.wideField}
          />
        )}
      </Row>
      {load.biPass ? (
        <DetailRow label={t('loads.indicator.biologicalResult')}>
          <IndicatorChip isPass />
        </DetailRow>
      ) : (
        <FormChoiceField
          control={control}
          name="biologicalResult"
          label={t('loads.indicator.biologicalResult')}
          hint={t(
            load.requiresBiological
              ? 'loads.finish.biologicalRequired'
              : 'loads.finish.biologicalOptional',
          )}
          options={[...listResultOptions(), noResultOption]}
        />
      )}
      {parseResult(values.biologicalResult) !== null && (
        <FormTextField
          control={control}
          name="biologicalLot"
          label={t('loads.test.lot')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </Card>
  );
}

export function EarlyReleaseCard({ release: { form } }: CardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Banner tone="amber" icon="timer-alert-outline" message={t('loads.early.notice')} />
      <FormNoteField
        control={form.control}
        name="earlyReason"
        label={t('loads.early.reason')}
        suggestions={[t('loads.early.startedLate'), t('loads.early.printoutChecked')]}
      />
    </Card>
  );
}

export function RemarksCard({ release }: CardProps): ReactElement {
  const { load, form, values, verdict } = release;
  const { t } = useTranslation();
  const { control } = form;
  const faults =
    load.kind === 'wash'
      ? [t('loads.finish.stillSoiled'), t('loads.abort.machineFault')]
      : [t('loads.finish.loadWet'), t('loads.abort.machineFault')];
  return (
    <Card>
      <Text variant="overline">
        {t(load.equipmentId ? 'loads.finish.printoutAndNote' : 'loads.finish.photoAndNote')}
      </Text>
      <AttachmentField kinds={['photo']} value={release.photos} onChange={release.setPhotos} />
      <FormNoteField
        control={control}
        name="note"
        label={t(verdict.needsNote ? 'loads.finish.failureReason' : 'common.note')}
        suggestions={verdict.needsNote ? faults : []}
      />
      {load.kind === 'sterilize' && (
        <FormCheckboxField
          control={control}
          name="hasOtherFault"
          label={t('loads.finish.otherFault')}
        />
      )}
      {!load.endedAt && (
        <CheckboxField
          label={t('loads.late.end')}
          value={values.isLate}
          onChange={release.setIsLate}
        />
      )}
      {!load.endedAt && values.isLate && (
        <>
          <DateTimeFields
            control={control}
            date={{ name: 'endDate', label: t('loads.late.endDate') }}
            time={{ name: 'endTime', label: t('loads.late.endTime') }}
          />
          <FormNoteField
            control={control}
            name="lateReason"
            label={t('loads.late.reason')}
            suggestions={[t('loads.late.network'), t('loads.late.tablet')]}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 130 },
  wideField: { flexGrow: 2, flexBasis: 240 },
});
