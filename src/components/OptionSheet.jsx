import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/**
 * A sheet that picks one option and closes.
 * @param {{ value: unknown, label: string, description?: string, icon?: object, leading?: object, isDisabled?: boolean }[]} props.options
 */
export function OptionSheet({ options, value, onChange, onClose, ...sheetProps }) {
  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            icon={option.icon}
            leading={option.leading}
            label={option.label}
            description={option.description}
            isDisabled={option.isDisabled}
            accessory={option.value === value && <Icon icon={Check} color="accentText" />}
            hasChevron={false}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
