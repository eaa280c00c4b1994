import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/controls/Chip';
import { Text } from '@/components/controls/Text';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { CardHeader, DetailRow } from '@/components/layout/Card';
import { Dialog } from '@/components/layout/Dialog';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { ListLayout } from '@/components/layout/ListLayout';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import { Stack } from '@/components/layout/Stack';
import { MediaImage } from '@/components/media/MediaImage';
import type { ScreenProps } from '@/config/routes';
import { formatBarcode } from '@/domain/barcodes';
import { joinDetails } from '@/domain/formatter';
import type { StatementDispatch } from '@/generated/api';
import { useStatementDispatches } from '@/state/costs';
import { useFormatter } from '@/state/formatter';
import { useDepartmentName } from '@/state/workingSet';
import { useIsWide } from '@/theme/useTheme';

import { OUTCOME_APPEARANCES } from './outcomes';

export function DispatchesScreen({ route }: ScreenProps<'StatementDispatches'>): ReactElement {
  const { departmentId, month, title } = route.params;
  const { t } = useTranslation();
  const monthName = useFormatter().formatMonth(month);
  const departmentName = useDepartmentName()(departmentId);
  const query = useStatementDispatches(route.params);
  const [openDispatch, setOpenDispatch] = useState<StatementDispatch | null>(null);
  return (
    <Screen title={title} subtitle={joinDetails(departmentName, monthName)}>
      <ListLayout
        top={query.error && <CachedNotice query={query} />}
        header={
          <CardHeader
            title={t('costs.statement.dispatches')}
            subtitle={t('costs.statement.dispatchesHint')}
          />
        }
        items={query.data ?? []}
        getKey={(dispatch) => dispatch.id}
        renderItem={(dispatch) => (
          <DispatchRow dispatch={dispatch} onOpenReceipt={() => setOpenDispatch(dispatch)} />
        )}
        onEndReached={query.loadMore}
        empty={
          query.data ? (
            <EmptyState
              icon="truck-outline"
              title={t('costs.noDispatches', { month: monthName })}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
      />
      {openDispatch && (
        <ReceiptDialog
          dispatch={openDispatch}
          departmentName={departmentName}
          onClose={() => setOpenDispatch(null)}
        />
      )}
    </Screen>
  );
}

function DispatchRow({
  dispatch,
  onOpenReceipt,
}: {
  dispatch: StatementDispatch;
  onOpenReceipt(): void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isWide = useIsWide();
  const { barcode, outcome } = dispatch;
  const time = formatter.formatDateTime(dispatch.at);
  const unusualOutcome = outcome === 'delivered' ? null : outcome;
  return (
    <ListRow
      title={dispatch.name}
      subtitle={
        <>
          <Text variant="code">{formatBarcode(barcode)}</Text>
          {isWide ? ` · ${joinDetails(time, dispatch.receiverName)}` : `\n${time}`}
          {unusualOutcome && !isWide && (
            <Text variant="smallStrong" tone={OUTCOME_APPEARANCES[unusualOutcome].tone}>
              {`\n${t(`costs.outcome.${unusualOutcome}`)}`}
            </Text>
          )}
        </>
      }
      trailing={
        <>
          {unusualOutcome && isWide && (
            <Chip
              {...OUTCOME_APPEARANCES[unusualOutcome]}
              label={t(`costs.outcome.${unusualOutcome}`)}
            />
          )}
          <Text variant="bodyStrong">{formatter.formatMoney(dispatch.rateCents)}</Text>
        </>
      }
      onPress={() => navigation.navigate('PackTrace', { barcode })}
      action={
        <HeaderAction
          variant="link"
          icon="file-sign"
          label={t('costs.statement.receipt')}
          onPress={onOpenReceipt}
        />
      }
    />
  );
}

interface ReceiptDialogProps {
  dispatch: StatementDispatch;
  departmentName: string;
  onClose(): void;
}

function ReceiptDialog({ dispatch, departmentName, onClose }: ReceiptDialogProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Dialog title={t('costs.statement.signedReceipt')} onClose={onClose}>
      <Stack gap="sm">
        <DetailRow label={t('costs.statement.set')}>{dispatch.name}</DetailRow>
        <DetailRow label={t('costs.statement.barcode')}>
          {formatBarcode(dispatch.barcode)}
        </DetailRow>
        <DetailRow label={t('terms.department')}>{departmentName}</DetailRow>
        <DetailRow label={t('costs.statement.dispatchedAt')}>
          {formatter.formatDateTime(dispatch.at)}
        </DetailRow>
        {dispatch.receiverName && (
          <DetailRow label={t('costs.statement.receiver')}>{dispatch.receiverName}</DetailRow>
        )}
      </Stack>
      {dispatch.signatureMediaId ? (
        <MediaImage
          mediaId={dispatch.signatureMediaId}
          kind="signature"
          style={{ width: '100%', height: 160 }}
        />
      ) : (
        <Text variant="small">{t('costs.statement.noSignature')}</Text>
      )}
    </Dialog>
  );
}
