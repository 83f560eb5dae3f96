import { StyleSheet } from 'react-native';
import { AppText } from '../../components';
import { ADDRESS_TEXT_STYLE } from './addressTextStyle';

// Groups of four. A 0x prefix joins the first group, and a remainder joins the last.
const GROUP_PATTERN = /^0x.{4}|.{1,7}$|.{4}/g;

/** Shows a whole address in groups, with the first and last in bold for visual comparison. */
export function GroupedAddress({ address }) {
  const [firstGroup, ...middleGroups] = address.match(GROUP_PATTERN);
  const lastGroup = middleGroups.pop();
  return (
    <AppText color="textMuted" style={ADDRESS_TEXT_STYLE}>
      <AppText style={styles.outerGroup}>{firstGroup}</AppText>
      {` ${middleGroups.join(' ')} `}
      <AppText style={styles.outerGroup}>{lastGroup}</AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({ outerGroup: { ...ADDRESS_TEXT_STYLE, fontWeight: 'bold' } });
