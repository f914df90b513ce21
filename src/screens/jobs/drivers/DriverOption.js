import { StyleSheet } from 'react-native';
import { Icon, Touchable } from '../../../components/ui';
import { useIsAdmin } from '../../../hooks/useSession';
import { spacing } from '../../../theme/tokens';
import { formatPhone } from '../../../utils/phoneNumbers';
import { joinDetails, preventLineBreaks } from '../../../utils/text';
import DriverIdentity from './DriverIdentity';

const ICONS_BY_ROLE = {
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
};

export default function DriverOption({ driver, role, isSelected, onPress }) {
  const isAdmin = useIsAdmin();
  const phoneText = preventLineBreaks(formatPhone(driver.phone));
  const icons = ICONS_BY_ROLE[role];

  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <DriverIdentity
        driver={driver}
        subtitle={
          isAdmin
            ? `${joinDetails(driver.lastVehicleReg, driver.transporterName)}\n${phoneText}`
            : joinDetails(driver.lastVehicleReg, phoneText)
        }
      />
      <Icon
        name={isSelected ? icons.selected : icons.unselected}
        size={26}
        color={isSelected ? 'info' : 'textMuted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
