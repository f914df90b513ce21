import Column from './Column';
import FigureText from './FigureText';
import Text from './Text';

/**
 * A labelled number, with an optional `note` below it. Several in a Row share its width.
 *
 *   <Figure label="To go" value="312 km" />
 */
export default function Figure({ label, value, note, color = 'text' }) {
  const mutedColor = color === 'onFill' ? 'onFillMuted' : 'textMuted';

  return (
    <Column accessible gap="xxs" style={{ flexGrow: 1 }}>
      <Text variant="small" color={mutedColor}>
        {label}
      </Text>
      <FigureText color={color} value={value} />
      {note && (
        <Text variant="small" color={mutedColor}>
          {note}
        </Text>
      )}
    </Column>
  );
}
