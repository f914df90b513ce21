import dayjs from 'dayjs';
import { View } from 'react-native';

const INPUT_TYPES = { date: 'date', time: 'time', datetime: 'datetime-local' };

/** An invisible browser input over `children`. It starts empty, so that choosing `value` itself is a change. */
export default function DateTimeInput({ mode, label, value, onChange, children }) {
  function handleChange({ target }) {
    const datePrefix = mode === 'time' ? dayjs(value).format('YYYY-MM-DDT') : '';
    if (target.value) onChange(dayjs(datePrefix + target.value).toDate());
  }

  return (
    <View>
      {children}
      <input
        type={INPUT_TYPES[mode]}
        aria-label={label}
        onClick={({ target }) => target.showPicker()}
        onChange={handleChange}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          boxSizing: 'border-box',
          opacity: 0,
        }}
      />
    </View>
  );
}
