export const PROOF_ICONS = {
  weighbridge_bill: 'scale-outline',
  offloading_receipt: 'receipt-outline',
  delivery_note: 'document-text-outline',
  seal_photo: 'lock-closed-outline',
  other: 'attach-outline',
};

export const PROOF_TYPES = Object.keys(PROOF_ICONS);

export const WEIGHED_PROOF_TYPES = ['weighbridge_bill', 'offloading_receipt'];
