import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { MISSION_TYPES, MISSIONS } from '@/domain/missions/missions';
import type { MissionFilter } from '@/domain/stats/counted';

import { Pill } from './Pill';

const FILTERS: MissionFilter[] = ['all', ...MISSION_TYPES];

interface MissionFilterBarProps {
  filter: MissionFilter;
  onChange: (filter: MissionFilter) => void;
}

export function MissionFilterBar({ filter, onChange }: MissionFilterBarProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter by mission"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.pills}
    >
      {FILTERS.map((option) => (
        <Pill
          key={option}
          title={option === 'all' ? 'All' : MISSIONS[option].name}
          chosen={option === filter}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -space.margin, marginVertical: -space.hair },
  pills: { paddingHorizontal: space.margin - 3 },
});
