import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow, type ListRowProps } from '../ListRow';
import type { Option } from '../SegmentedControl';
import { Sheet } from './Sheet';
import { useSheet } from './SheetHost';

interface OptionRequest<Value> {
  title: string;
  /** Not virtualized, so keep it to a few dozen. */
  options: readonly (Option<Value> &
    Pick<ListRowProps, 'icon' | 'tone'> & { description?: string })[];
  selectedValue?: Value;
}

type PickOption = <Value>(request: OptionRequest<Value>) => Promise<Value | undefined>;

export function useOptionPicker(): PickOption {
  const showSheet = useSheet();
  return ({ title, options, selectedValue }) =>
    showSheet((closeSheet) => (
      <Sheet title={title} onDismiss={closeSheet}>
        <View role="radiogroup" aria-label={title}>
          <ListGroup>
            {options.map(({ value, label, description, icon, tone }, index) => (
              <ListRow
                key={index}
                role="radio"
                aria-checked={value === selectedValue}
                icon={icon}
                tone={tone}
                title={label}
                subtitle={description}
                accessory={value === selectedValue && <Icon icon={Check} color="primary" />}
                onPress={() => closeSheet(value)}
              />
            ))}
          </ListGroup>
        </View>
      </Sheet>
    ));
}
