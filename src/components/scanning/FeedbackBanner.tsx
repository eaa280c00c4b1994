import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FeedbackStore } from './useScanFeedback';
import { Button } from '../controls/Button';
import { Banner, type BannerProps } from '../feedback/Banner';

export interface FeedbackBannerProps {
  /** The answer to the last scan. */
  feedback: FeedbackStore;
  /** Shown while there is no answer. */
  notice?: BannerProps | null;
  /** Gives the answer's action a button of its own, so that a tap on a stop cannot override it. */
  hasSeparateAction?: boolean;
}

export function FeedbackBanner({
  feedback,
  notice,
  hasSeparateAction,
}: FeedbackBannerProps): ReactElement | null {
  const banner = useStore(feedback) ?? notice;
  if (!banner) return null;
  if (!hasSeparateAction) return <Banner {...banner} />;
  return (
    <>
      <Banner {...banner} action={undefined} />
      {banner.action && <Button {...banner.action} />}
    </>
  );
}
