export const ISSUE_ICONS = {
  breakdown: 'construct-outline',
  accident: 'medkit-outline',
  delay: 'time-outline',
  load_problem: 'cube-outline',
  road_closure: 'remove-circle-outline',
  document_problem: 'document-text-outline',
  other: 'help-circle-outline',
};

export const ISSUE_CATEGORIES = Object.keys(ISSUE_ICONS);

export const SEVERITY_APPEARANCES = {
  low: { tone: 'neutral', icon: 'information-circle-outline' },
  high: { tone: 'warning', icon: 'alert-circle-outline' },
  critical: { tone: 'danger', icon: 'warning' },
};

/** In ascending order. */
export const ISSUE_SEVERITIES = Object.keys(SEVERITY_APPEARANCES);

export const MAX_ISSUE_PHOTO_COUNT = 3;
