import { Switch } from 'react-native';

import { useColors } from '../theme/useColors';

import { ListRow, type ListRowProps } from './ListRow';

type Props = Pick<ListRowProps, 'label' | 'subtitle' | 'icon' | 'disabled'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({ isOn, onChange, disabled, ...rowProps }: Props) {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.label}
          value={isOn}
          disabled={disabled}
          onValueChange={onChange}
          thumbColor={colors.inverseLabelColor}
          trackColor={{ true: colors.successColor, false: colors.unplayedBarColor }}
        />
      }
    />
  );
}
