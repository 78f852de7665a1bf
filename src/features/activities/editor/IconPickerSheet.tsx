import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { searchIcons } from './iconCatalog';
import { NoMatchState } from '../../../components/NoMatchState';
import { PressableScale } from '../../../ui/controls/PressableScale';
import { SearchField } from '../../../ui/controls/SearchField';
import { Icon } from '../../../ui/Icon';
import { IconTile } from '../../../ui/IconTile';
import { Sheet } from '../../../ui/overlay/Sheet';
import { SectionHeader } from '../../../ui/rows/SectionHeader';
import { Row } from '../../../ui/Stack';

type IconPickerProps = {
  value: string;
  color: string;
  onChange: (icon: string) => void;
  onClose: () => void;
};

export function IconPickerSheet(props: IconPickerProps): ReactNode {
  return (
    <Sheet title="Choose an icon" onClose={props.onClose}>
      <IconPicker {...props} />
    </Sheet>
  );
}

function IconPicker({ value, color, onChange, onClose }: IconPickerProps): ReactNode {
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const groups = searchIcons(query);

  function chooseIcon(icon: string): void {
    onClose();
    onChange(icon);
  }

  return (
    // The minimum height keeps the search field in place while the results shrink.
    <View style={{ minHeight: height * 0.8 }}>
      <SearchField label="Search icons" value={query} onChange={setQuery} />
      {groups.map(({ title, icons }) => (
        <View key={title}>
          <SectionHeader title={title} />
          <Row wrap>
            {icons.map(([name, label]) => (
              <PressableScale
                key={name}
                role="radio"
                label={label}
                aria-checked={name === value}
                onPress={() => chooseIcon(name)}
                style={styles.cell}
              >
                {name === value ? (
                  <IconTile icon={name} color={color} size={46} />
                ) : (
                  <Icon name={name} size={28} />
                )}
              </PressableScale>
            ))}
          </Row>
        </View>
      ))}
      {groups.length === 0 && <NoMatchState onClear={() => setQuery('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '16.66%', height: 52, alignItems: 'center', justifyContent: 'center' },
});
