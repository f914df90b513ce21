import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { translateReason } from '../../../domain/reasons';
import { formatTimestamp } from '../../../utils/dates';
import { getErrorText } from '../../../utils/errors';
import { joinDetails } from '../../../utils/text';

/** Who reviewed the proof, and why the user's own decision was not stored. */
export default function ReviewOutcome({ proof, failure, isInQueue }) {
  const { t } = useTranslation();
  // A request can fail after the server has stored its decision.
  const isUnsaved = failure && failure.decision.review !== proof.review;
  const textKey = `review.${isInQueue ? 'alreadyReviewed' : 'outcome'}.${proof.review}`;

  return (
    <>
      {isUnsaved && (
        <Notice tone="error" text={t('review.notSaved', { cause: getErrorText(failure.error) })} />
      )}
      {proof.isFrozen && (
        <Notice tone="neutral" icon="lock-closed-outline" text={t('errors.statement_closed')} />
      )}
      {proof.review !== 'pending' && (
        <Notice
          tone={proof.review === 'accepted' ? 'success' : 'error'}
          text={joinDetails(
            t(textKey, { name: proof.reviewedByName }),
            formatTimestamp(proof.reviewedAt),
            translateReason(proof.rejectReason),
          )}
        />
      )}
    </>
  );
}
