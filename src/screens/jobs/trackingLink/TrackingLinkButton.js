import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui';
import TrackingLinkSheet from './TrackingLinkSheet';

/**
 * For staff. Other props go to the Button.
 *
 *   <TrackingLinkButton job={job} variant="secondary" />
 */
export default function TrackingLinkButton({ job, ...buttonProps }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button
        icon="share-outline"
        label={t('trackingLink.share')}
        onPress={() => setIsSheetVisible(true)}
        {...buttonProps}
      />
      {isSheetVisible && <TrackingLinkSheet job={job} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}
