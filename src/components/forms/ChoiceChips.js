import { Chip, Row } from '../ui';

/**
 * One of `values`, as chips that wrap, so that all are visible.
 *
 *   <ChoiceChips label="Role" values={ROLES} getLabel={getRoleName} value={role} onChange={setRole} />
 */
export default function ChoiceChips({ label, values, getLabel, value, onChange }) {
  return (
    <Row canWrap role="radiogroup" aria-label={label}>
      {values.map((option) => (
        <Chip
          key={option}
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}
