import Column from './Column';
import Text from './Text';

/**
 * A labelled number. Several in a Row share its width.
 *
 *   <Figure label="To go" value="312 km" />
 */
export default function Figure({ label, value, color = 'text' }) {
  return (
    <Column accessible gap="xxs" style={{ flexGrow: 1 }}>
      <Text variant="small" color={color === 'onFill' ? 'onFillMuted' : 'textMuted'}>
        {label}
      </Text>
      <Text variant="monoLarge" color={color}>
        {value}
      </Text>
    </Column>
  );
}
