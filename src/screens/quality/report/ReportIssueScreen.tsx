import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/controls/Button';
import { Field } from '@/components/controls/Field';
import { MainAction } from '@/components/controls/MainAction';
import { Banner } from '@/components/feedback/Banner';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FormErrorHint } from '@/components/forms/FormErrorHint';
import { FormChoiceField, FormTextField } from '@/components/forms/FormFields';
import { Card, CardHeader } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import { AttachmentField } from '@/components/media/AttachmentField';
import { PackRow } from '@/components/packs/PackRow';
import { ScanField } from '@/components/scanning/ScanField';
import type { ScreenProps } from '@/config/routes';
import { ISSUE_TYPES } from '@/domain/issues';
import { useLoadDetail } from '@/state/traces';

import { useIssueReport } from './useIssueReport';
import { ISSUE_TYPE_ICONS } from '../issueAppearance';
import { IssueLoadRow } from '../IssueLoadRow';

function LinkedLoadRow({ loadId }: { loadId: string }): ReactElement {
  const { t } = useTranslation();
  const load = useLoadDetail(loadId).data;
  if (!load) return <ListRow title={t('quality.report.load')} />;
  return <IssueLoadRow load={load} onPress={undefined} />;
}

export function ReportIssueScreen({ route: { params } }: ScreenProps<'ReportIssue'>): ReactElement {
  const { t } = useTranslation();
  const report = useIssueReport(params);
  const { control, links } = report;
  return (
    <Screen title={t('quality.report.title')}>
      <PageLayout
        leadingSide={
          <>
            <ScanField
              placeholder={t('quality.report.scanPrompt')}
              onScan={links.addCode}
              feedback={links.feedback}
            />
            {(params?.loadId || links.packs.length > 0) && (
              <Card isFlush>
                <CardHeader title={t('quality.report.about')} />
                {params?.loadId && <LinkedLoadRow loadId={params.loadId} />}
                {links.packs.map((pack) => (
                  <PackRow
                    key={pack.id}
                    pack={pack}
                    action={
                      <IconButton
                        icon="close"
                        color="muted"
                        label={t('common.remove', { name: pack.name })}
                        onPress={() => links.removePack(pack.id)}
                      />
                    }
                  />
                ))}
              </Card>
            )}
          </>
        }
        footer={
          <>
            <FormErrorHint control={control} message={t('quality.formErrors')} />
            <MainAction
              label={t('quality.report.submit')}
              mutation={report.mutation}
              onPress={report.sendReport}
            />
          </>
        }
      >
        <Card>
          <FormChoiceField
            control={control}
            name="type"
            label={t('quality.report.type')}
            options={ISSUE_TYPES.map((value) => ({
              value,
              label: t(`quality.type.${value}`),
              icon: ISSUE_TYPE_ICONS[value],
            }))}
          />
          {report.needsRecallHint && (
            <Banner
              tone="amber"
              title={t('quality.report.stillUsable')}
              message={t('quality.report.stillUsableHint')}
            />
          )}
          <FormTextField
            control={control}
            name="description"
            label={t('quality.report.description')}
            hint={t('quality.report.descriptionHint')}
            multiline
          />
          <Field label={t('quality.detail.media')}>
            <AttachmentField value={report.attachments} onChange={report.setAttachments} />
          </Field>
        </Card>
      </PageLayout>
      <DiscardGuard hasChanges={report.hasChanges} />
    </Screen>
  );
}
