import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { LoadRead } from '@/generated/api';
import type { Attachment } from '@/lib/sync/entries';
import { useSendWithClientId } from '@/state/clientIds';
import { useDraft } from '@/state/drafts';
import { useLoadName } from '@/state/loads';
import { useRecorder, useServerMutation } from '@/state/mutations';
import { showToast } from '@/state/toast';

import type { ReleaseRequest } from './releaseForm';

export interface ReleaseMutation {
  isPending: boolean;
  error: unknown;
  sendRelease(request: ReleaseRequest, photos?: Attachment[]): void;
}

export function getReleaseDraftName(load: LoadRead): string {
  return `release|${load.id}`;
}

/** Passes, fails or aborts `load`, and then leaves its screen. */
export function useReleaseMutation(load: LoadRead): ReleaseMutation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recorder = useRecorder();
  const getLoadName = useLoadName();
  const sendWithClientId = useSendWithClientId();
  const draft = useDraft(getReleaseDraftName(load), undefined);
  const queuedPhotoIds = useRef(new Set<string>());

  const { mutateAsync, isPending, error } = useServerMutation(
    async ({ request, photos }: { request: ReleaseRequest; photos: Attachment[] }, api) => {
      // Photos are queued first, so that they are kept if the release's response is lost.
      const newPhotos = photos.filter(({ id }) => !queuedPhotoIds.current.has(id));
      await recorder.recordMedia({ ownerType: 'load', ownerId: load.id }, newPhotos);
      newPhotos.forEach(({ id }) => queuedPhotoIds.current.add(id));
      const change = await sendWithClientId(request, (body) =>
        api.post('/loads/{load_id}/release', { path: { load_id: load.id }, body }),
      );
      return change.load;
    },
  );

  function showOutcome({ kind, result }: LoadRead): void {
    draft.setValue(undefined);
    showToast(t(`loads.finish.saved.${result}`, { name: getLoadName(load) }));
    if (!navigation.isFocused()) return;
    if (kind === 'wash' || result === 'running') navigation.goBack();
    else navigation.dispatch(StackActions.replace('LoadDetail', { loadId: load.id }));
  }

  return {
    isPending,
    error,
    sendRelease: (request, photos = []) =>
      void mutateAsync({ request, photos }).then(showOutcome, () => undefined),
  };
}
