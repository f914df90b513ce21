import Text from './Text';

/**
 * The upper-case heading of a card or a group of fields.
 *
 *   <GroupTitle>Timeline</GroupTitle>
 */
export default function GroupTitle(props) {
  return <Text role="heading" variant="label" color="textMuted" {...props} />;
}
