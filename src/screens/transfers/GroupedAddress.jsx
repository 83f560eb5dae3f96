import { StyleSheet } from 'react-native';
import { AppText } from '../../components';

// Groups of four. A 0x prefix joins the first group, and a remainder joins the last.
const GROUP_PATTERN = /^0x.{4}|.{1,7}$|.{4}/g;

/** Shows a whole address in groups, with the first and last in bold for checking by eye. */
export function GroupedAddress({ address, variant = 'label' }) {
  const [firstGroup, ...middleGroups] = address.match(GROUP_PATTERN);
  const lastGroup = middleGroups.pop();
  return (
    <AppText variant={variant} weight="regular" color="textMuted" style={styles.address}>
      <AppText variant={variant} weight="bold" style={styles.address}>
        {firstGroup}
      </AppText>
      {` ${middleGroups.join(' ')} `}
      <AppText variant={variant} weight="bold" style={styles.address}>
        {lastGroup}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({ address: { lineHeight: 22 } });
