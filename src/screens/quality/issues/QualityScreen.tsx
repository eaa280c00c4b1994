import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { PinnedFooter } from '@/components/layout/panes';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import type { ScreenProps } from '@/config/routes';
import { useCollection } from '@/state/workingSet';
import { spacing } from '@/theme/tokens';
import { useIsWide } from '@/theme/useTheme';

import { IssueDetailPane } from './IssueDetailPane';
import { IssueListPane } from './IssueListPane';
import { useIssueList } from './useIssueList';
import { RECALL_ICON } from '../issueAppearance';

/** On a phone it is the list or, with `issueId`, that issue. A tablet shows both. */
export function QualityScreen({ route }: ScreenProps<'Quality'>): ReactElement {
  const { t } = useTranslation();
  const issueId = route.params?.issueId;
  if (useIsWide() || !issueId) return <IssueBrowser key={issueId} initialIssueId={issueId} />;
  return (
    <Screen title={t('quality.detail.title')}>
      <IssueDetailPane key={issueId} issueId={issueId} />
    </Screen>
  );
}

function IssueBrowser({ initialIssueId }: { initialIssueId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const list = useIssueList();
  const openCount = useCollection('issues').size;
  const [selectedId, setSelectedId] = useState(initialIssueId);
  const newestId = list.query.data?.[0]?.id;
  // The first selection is stored, so that a new issue does not replace the one being read.
  if (!selectedId && newestId) setSelectedId(newestId);

  const reportAction = {
    icon: 'flag-outline',
    label: t('quality.report.title'),
    onPress: () => navigation.navigate('ReportIssue'),
  } as const;
  const recallAction = {
    icon: RECALL_ICON,
    label: t('recall.start.title'),
    onPress: () => navigation.navigate('StartRecall'),
  };
  return (
    <Screen
      title={t('terms.section.Quality')}
      subtitle={openCount ? t('home.openIssues', { count: openCount }) : t('home.noOpenIssues')}
      actions={
        <>
          <HeaderAction {...reportAction} />
          {isWide && <Button variant="primary" {...recallAction} />}
        </>
      }
    >
      {isWide ? (
        <Row gap="none" align="stretch" isFlexible>
          <View style={styles.list}>
            <IssueListPane
              list={list}
              selectedId={selectedId}
              onSelect={({ id }) => setSelectedId(id)}
            />
          </View>
          <View style={styles.detail}>
            {selectedId ? (
              <IssueDetailPane key={selectedId} issueId={selectedId} />
            ) : (
              <EmptyState icon="text-box-search-outline" title={t('quality.list.choose')} />
            )}
          </View>
        </Row>
      ) : (
        <>
          <IssueListPane
            list={list}
            onSelect={({ id }) =>
              navigation.dispatch(StackActions.push('Quality', { issueId: id }))
            }
          />
          <PinnedFooter>
            <Button variant="primary" isLarge {...recallAction} />
          </PinnedFooter>
        </>
      )}
    </Screen>
  );
}

// Each pane brings its own page margins. The negative margins leave one gap between the two.
const styles = StyleSheet.create({
  list: { width: 460, maxWidth: '52%', marginRight: -spacing.lg },
  detail: { flex: 1, marginLeft: -spacing.lg },
});
