import { ISSUE_ICONS } from '../../constants/issues';
import { PROOF_ICONS } from '../../constants/proofs';
import { i18n } from '../../i18n';

const DESCRIBERS = {
  issue: ({ category }) => ({ icon: ISSUE_ICONS[category], title: i18n.t(`issues.category.${category}`) }),
  issuePhoto: () => ({ icon: 'image-outline', title: i18n.t('issues.photoTitle') }),
  message: ({ text }) => ({ icon: 'chatbubble-outline', title: text || i18n.t('chat.photo') }),
  proof: ({ type }) => ({ icon: PROOF_ICONS[type], title: i18n.t(`proofs.type.${type}`) }),
  status: ({ to }) => ({ icon: 'flag-outline', title: i18n.t(`steps.${to}.button`) }),
  unreadable: () => ({ icon: 'help-circle-outline', title: i18n.t('queue.unreadableTitle') }),
};

/** @returns {{ icon: string, title: string }} */
export function describeQueueItem(item) {
  return DESCRIBERS[item.kind](item.payload);
}
