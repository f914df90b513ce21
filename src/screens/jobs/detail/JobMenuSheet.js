import { View } from 'react-native';
import { IconTile, InlineSheet, ItemRow } from '../../../components/ui';
import { formatRoute } from '../../../domain/jobText';

/** `actions` come from useStaffActions. It is an InlineSheet, because some of them open a Sheet. */
export default function JobMenuSheet({ job, actions, onClose }) {
  function runAction({ onPress }) {
    onClose();
    onPress();
  }

  return (
    <InlineSheet title={job.ref} message={formatRoute(job)} onClose={onClose}>
      <View>
        {actions.map((action) => (
          <ItemRow
            key={action.label}
            leading={<IconTile icon={action.icon} tone={action.tone} />}
            title={action.label}
            aria-label={action.label}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </InlineSheet>
  );
}
