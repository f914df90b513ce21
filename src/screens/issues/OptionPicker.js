import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Column, Divider, GroupTitle, Icon, IconTile, Row, Text, Touchable } from '../../components/ui';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';

function SelectedOption({ option, isExpanded = false, ...props }) {
  return (
    <Row gap="md" style={styles.selectedOption} {...props}>
      <IconTile icon={option.icon} tone={option.tone} />
      <Column flex={1}>
        <Text variant="subheading">{option.label}</Text>
        {option.hint && (
          <Text variant="small" color="textMuted">
            {option.hint}
          </Text>
        )}
      </Column>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </Row>
  );
}

/** The iOS picker is a wheel. It expands under the field, so that a choice needs no confirming tap. */
function WheelPicker({ label, option, ...pickerProps }) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);

  function toggleWheel() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <>
      <Touchable aria-label={`${label} ${option.label}`} aria-expanded={isExpanded} onPress={toggleWheel}>
        <SelectedOption option={option} isExpanded={isExpanded} />
      </Touchable>
      {isExpanded && <Divider />}
      {isExpanded && <Picker itemStyle={[styles.wheel, { color: colors.text }]} {...pickerProps} />}
    </>
  );
}

/** The Android picker is a spinner that cannot be restyled. It lies over the field and opens the system dialog. */
function DialogPicker({ label, option, ...pickerProps }) {
  return (
    <>
      <SelectedOption aria-hidden option={option} />
      <Picker
        mode="dialog"
        prompt={label}
        accessibilityLabel={label}
        style={styles.spinner}
        {...pickerProps}
      />
    </>
  );
}

const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;

/** The platform's picker bound to react-hook-form. An option is `{ value, label, icon, tone, hint? }`. */
export default function OptionPicker({ control, name, label, options }) {
  const { colors } = useTheme();
  const { field } = useController({ control, name });

  return (
    <Column gap="sm">
      <GroupTitle>{label}</GroupTitle>
      <View style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.track }]}>
        <PlatformPicker
          testID={`${name}-picker`}
          label={label}
          option={options.find(({ value }) => value === field.value)}
          selectedValue={field.value}
          onValueChange={(value) => field.onChange(value)}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </PlatformPicker>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderWidth: 1, borderRadius: radii.field },
  selectedOption: { paddingVertical: spacing.md, paddingHorizontal: 14 },
  wheel: { height: 150 },
  // TalkBack skips a view whose opacity is 0.
  spinner: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.004,
    backgroundColor: 'transparent',
  },
});
