import { StyleSheet } from 'react-native';
import { Text } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useSession';

export default function MessageText({ message }) {
  const isOwn = message.senderId === useCurrentUser().id;

  return (
    <Text color={isOwn ? 'onFill' : 'text'} selectable={!message.queueItem} style={styles.text}>
      {message.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: 14, paddingVertical: 10 },
});
