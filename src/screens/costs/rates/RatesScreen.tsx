import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/controls/Chip';
import { Text } from '@/components/controls/Text';
import { SearchField } from '@/components/controls/TextField';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { Card } from '@/components/layout/Card';
import { ListLayout } from '@/components/layout/ListLayout';
import { ListRow } from '@/components/layout/ListRow';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/config/routes';
import { joinDetails } from '@/domain/formatter';
import { filterBySearch, sortByName } from '@/domain/search';
import type { TemplateRates } from '@/generated/api';
import { useServiceRates } from '@/state/costs';
import { useFormatter } from '@/state/formatter';
import { useIsWide } from '@/theme/useTheme';

import { RateDetails } from './RateDetails';
import { RateDialog, type RateTarget } from './RateDialog';

export function RatesScreen({ route }: ScreenProps<'Rates'>): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isWide = useIsWide();
  const query = useServiceRates();
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState(route.params?.templateId);
  const [target, setTarget] = useState<RateTarget | null>(null);
  const templates = useMemo(
    () =>
      sortByName(query.data ?? [], i18n.language).sort(
        (first, second) => Number(second.active) - Number(first.active),
      ),
    [query.data, i18n.language],
  );
  const selected = templates.find(({ templateId }) => templateId === selectedId) ?? templates[0];
  const details = selected && <RateDetails template={selected} onEdit={setTarget} />;

  // A phone has no second pane, so it shows one template as a screen of its own.
  function openTemplate(templateId: string): void {
    if (isWide) setSelectedId(templateId);
    else navigation.dispatch(StackActions.push('Rates', { templateId }));
  }

  function renderTemplate({
    templateId,
    name,
    code,
    active,
    rateCents,
    clientRates,
  }: TemplateRates): ReactElement {
    return (
      <ListRow
        title={name}
        subtitle={joinDetails(
          code,
          clientRates.length > 0 && t('costs.rates.clientCount', { count: clientRates.length }),
          !active && t('costs.rates.inactive'),
        )}
        trailing={
          rateCents === 0 ? (
            <Chip tone="amber" icon="alert-outline" label={t('costs.rates.zero')} />
          ) : (
            <Text variant="bodyStrong">{formatter.formatMoney(rateCents)}</Text>
          )
        }
        hasChevron
        isSelected={isWide && templateId === selected?.templateId}
        onPress={() => openTemplate(templateId)}
      />
    );
  }

  function renderEmptyState(): ReactElement {
    if (!query.data) return <QueryPlaceholder query={query} />;
    if (templates.length > 0) return <EmptyState icon="magnify" title={t('common.noMatches')} />;
    return (
      <EmptyState
        icon="tag-outline"
        title={t('costs.rates.empty')}
        message={t('costs.rates.emptyHint')}
        action={{
          label: t('costs.rates.openTemplates'),
          onPress: () => navigation.navigate('Templates'),
        }}
      />
    );
  }

  return (
    <Screen title={t('costs.rates.title')} subtitle={t('costs.rates.subtitle')}>
      {!isWide && route.params?.templateId ? (
        <PageLayout>
          <CachedNotice query={query} />
          {details ? <Card>{details}</Card> : <QueryPlaceholder query={query} />}
        </PageLayout>
      ) : (
        <ListLayout
          top={
            <>
              <SearchField value={searchText} onChange={setSearchText} />
              <CachedNotice query={query} />
            </>
          }
          items={filterBySearch(templates, searchText, ({ name, code }) => `${name} ${code}`)}
          getKey={(template) => template.templateId}
          renderItem={renderTemplate}
          empty={renderEmptyState()}
          form={isWide && details}
        />
      )}
      {selected && target && (
        <RateDialog template={selected} target={target} onClose={() => setTarget(null)} />
      )}
    </Screen>
  );
}
