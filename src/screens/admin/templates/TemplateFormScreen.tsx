import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';

import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { Card } from '@/components/layout/Card';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { FormPane, PinnedFooter, usePagePadding } from '@/components/layout/panes';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import type { ScreenProps } from '@/config/routes';
import type { TemplateDetail } from '@/generated/api';
import { useTemplateDetail } from '@/state/templates';
import { useIsWide } from '@/theme/useTheme';

import { LineList } from './LineList';
import { TemplateFields } from './TemplateFields';
import {
  BLANK_TEMPLATE,
  type TemplateValues,
  toCopyValues,
  toTemplateValues,
} from './templateSchema';
import { useTemplateForm } from './useTemplateForm';
import { SaveAction } from '../records/SaveAction';

export function TemplateFormScreen({ route }: ScreenProps<'TemplateForm'>): ReactElement {
  const { params } = route;
  return params ? <StoredTemplateForm {...params} /> : <TemplateForm values={BLANK_TEMPLATE} />;
}

function StoredTemplateForm(props: { templateId: string; isCopy?: boolean }): ReactElement {
  const { t } = useTranslation();
  const query = useTemplateDetail(props.templateId);
  // A form keeps the values that it opened with, so it waits for the server's current ones.
  if (!query.data || !query.isFetchedAfterMount) {
    return (
      <Screen title={t('admin.templates.edit')}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  if (props.isCopy) return <TemplateForm values={toCopyValues(query.data)} />;
  return (
    <TemplateForm
      template={query.data}
      values={toTemplateValues(query.data)}
      notice={<CachedNotice query={query} />}
    />
  );
}

interface TemplateFormProps {
  template?: TemplateDetail;
  values: TemplateValues;
  notice?: ReactElement;
}

function TemplateForm({ template, values, notice }: TemplateFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const pagePadding = usePagePadding();
  const listRef = useRef<FlatList>(null);

  function scrollToError({ items, ...fieldErrors }: FieldErrors<TemplateValues>): void {
    const index = items?.findIndex?.(Boolean) ?? -1;
    const areFieldsFirst = !isWide && Object.keys(fieldErrors).length > 0;
    if (index < 0 || areFieldsFirst) listRef.current?.scrollToOffset({ offset: 0 });
    else listRef.current?.scrollToIndex({ index, viewPosition: 0.3 });
  }

  const { form, saving } = useTemplateForm({
    template,
    values,
    onInvalid: scrollToError,
  });

  const fields = (
    <>
      {notice}
      <TemplateFields control={form.control} isStored={template !== undefined} />
    </>
  );
  const saveAction = <SaveAction label={t('admin.templates.save')} saving={saving} />;
  return (
    <Screen
      title={template?.name ?? t('admin.templates.new')}
      subtitle={template && t('admin.templates.edit')}
      actions={
        template && (
          <HeaderAction
            icon="content-copy"
            label={t('admin.templates.duplicate')}
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('TemplateForm', { templateId: template.id, isCopy: true }),
              )
            }
          />
        )
      }
    >
      {isWide ? (
        <Row gap="lg" align="stretch" isFlexible style={pagePadding}>
          <Card isFlush style={{ flex: 1 }}>
            <LineList control={form.control} listRef={listRef} />
          </Card>
          <FormPane footer={saveAction}>{fields}</FormPane>
        </Row>
      ) : (
        <>
          <LineList control={form.control} listRef={listRef} leadingForm={fields} />
          <PinnedFooter>{saveAction}</PinnedFooter>
        </>
      )}
      <DiscardGuard hasChanges={saving.hasChanges} />
    </Screen>
  );
}
