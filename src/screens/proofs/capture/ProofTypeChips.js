import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/ui';
import { PROOF_TYPES } from '../../../domain/proofs';

export default function ProofTypeChips({ value, onChange }) {
  const { t } = useTranslation();
  // The initial type goes first, so that it is visible without scrolling.
  const [types] = useState(() => [...new Set([value, ...PROOF_TYPES])]);

  return (
    <ChipRow label={t('proofs.form.type')}>
      {types.map((type) => (
        <Chip
          key={type}
          label={t(`proofs.type.${type}`)}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipRow>
  );
}
