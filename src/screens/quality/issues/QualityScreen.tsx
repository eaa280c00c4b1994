import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { PageLayout } from '@/components/layout/PageLayout';
import { PinnedFooter } from '@/components/layout/panes';
import { Screen } from '@/components/layout/Screen';
import { SplitLayout } from '@/components/layout/SplitLayout';
import type { ScreenProps } from '@/config/routes';
import { useCollection } from '@/state/workingSet';
import { useIsWide } from '@/theme/useTheme';

import { IssueDetailCards } from './IssueDetailCards';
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
      <PageLayout key={issueId}>
        <IssueDetailCards issueId={issueId} />
      </PageLayout>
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

  function openIssue(issueId: string): void {
    if (isWide) setSelectedId(issueId);
    else navigation.dispatch(StackActions.push('Quality', { issueId }));
  }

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
      <SplitLayout
        detail={selectedId && <IssueDetailCards issueId={selectedId} />}
        detailKey={selectedId}
      >
        <IssueListPane
          list={list}
          selectedId={isWide ? selectedId : undefined}
          onSelect={({ id }) => openIssue(id)}
        />
      </SplitLayout>
      {!isWide && (
        <PinnedFooter>
          <Button variant="primary" isLarge {...recallAction} />
        </PinnedFooter>
      )}
    </Screen>
  );
}
