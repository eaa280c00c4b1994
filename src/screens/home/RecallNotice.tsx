import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { ListRow } from '@/components/layout/ListRow';
import { PickerDialog } from '@/components/layout/PickerDialog';
import { formatIssueTitle, isRecallOrigin } from '@/domain/issues';
import { useFormatter } from '@/state/formatter';
import { useCollection } from '@/state/workingSet';

/** Shown to every role. The recall of one pack counts only while a recalled pack is still out. */
export function RecallNotice({ recalledCount }: { recalledCount: number }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [isPicking, setIsPicking] = useState(false);
  const recalls = [...useCollection('issues').values()]
    .filter(({ origin }) => isRecallOrigin(origin) && (origin !== 'pack_recall' || recalledCount))
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  const [newestRecall] = recalls;
  if (!newestRecall) return null;

  function openRecall(issueId: string): void {
    setIsPicking(false);
    navigation.navigate('RecallProgress', { issueId });
  }

  const title = t('home.openRecalls', { count: recalls.length });
  return (
    <>
      <Banner
        isTile
        tone="red"
        title={
          recalledCount ? `${title} ${t('home.recalledPacks', { count: recalledCount })}` : title
        }
        action={{
          label: t('home.review'),
          onPress: () => (recalls.length > 1 ? setIsPicking(true) : openRecall(newestRecall.id)),
        }}
      />
      {isPicking && (
        <PickerDialog
          title={t('recall.openRecalls')}
          items={recalls}
          getKey={({ id }) => id}
          getSearchText={(recall) => formatIssueTitle(recall)}
          onClose={() => setIsPicking(false)}
          renderItem={(recall) => (
            <ListRow
              title={formatIssueTitle(recall)}
              subtitle={formatter.formatDateTime(recall.createdAt)}
              hasChevron
              onPress={() => openRecall(recall.id)}
            />
          )}
        />
      )}
    </>
  );
}
