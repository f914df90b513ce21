/** The driver's steps, in order. Each one moves a job to `status`. */
export const JOB_STEPS = [
  { status: 'accepted', icon: 'checkmark-circle' },
  { status: 'en_route_to_load', icon: 'navigate' },
  { status: 'at_loading', icon: 'flag' },
  { status: 'loaded', icon: 'checkmark-circle', requiredProofType: 'weighbridge_bill' },
  { status: 'en_route_to_offload', icon: 'navigate' },
  { status: 'at_offloading', icon: 'flag' },
  { status: 'delivered', icon: 'checkmark-done-circle', requiredProofType: 'offloading_receipt' },
];

export const OPEN_SEGMENTS = ['assigned', 'in_progress'];
export const JOB_SEGMENTS = [...OPEN_SEGMENTS, 'completed'];

export const JOB_FILTERS = ['problems', 'late', 'no_signal', 'rejected_proof', 'weight_warning'];
